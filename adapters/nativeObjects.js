// Android can garbage-collect a native-backed object while its async call is pending, which rejects the call.

const pendingObjectLists = new Set();

/** Runs operation and keeps nativeObjects reachable until its promise settles. */
export async function retainDuring(nativeObjects, operation) {
  pendingObjectLists.add(nativeObjects);
  try {
    return await operation();
  } finally {
    pendingObjectLists.delete(nativeObjects);
  }
}
