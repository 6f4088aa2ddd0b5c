// The behaviour that every files adapter shares. runFilesContract has no free variables, so a browser can run it.

exports.runFilesContract = async function runFilesContract(files) {
  const getUri = (relativePath) => `${files.documentDirectoryUri.replace(/\/$/, '')}/${relativePath}`;
  const isRejected = (promise) =>
    promise.then(
      () => false,
      () => true,
    );
  const results = {};

  await files.writeBytes(getUri('first/a%20b'), Uint8Array.of(9, 9, 9, 9));
  await files.writeBytes(getUri('first/a%20b'), Uint8Array.of(1, 2, 3));
  results.overwrittenBytes = [...(await files.readBytes(getUri('first/a%20b')))];

  await files.copy(getUri('first/a%20b'), getUri('second/nested/copy'));
  results.copyBase64 = await files.readBase64(getUri('second/nested/copy'));
  results.rejectsCopyToExistingFile = await isRejected(files.copy(getUri('first/a%20b'), getUri('second/nested/copy')));
  results.rejectsMoveToExistingFile = await isRejected(files.move(getUri('first/a%20b'), getUri('second/nested/copy')));

  await files.move(getUri('first/a%20b'), getUri('second-sibling/moved'));
  await files.remove(getUri('second'));
  await files.remove(getUri('missing'));
  results.sizes = await Promise.all(
    ['first/a%20b', 'second/nested/copy', 'second-sibling/moved'].map((path) => files.getSize(getUri(path))),
  );
  results.rejectsMissingFile = await isRejected(files.openReader(getUri('missing')));

  const writer = await files.openWriter(getUri('third/stream'));
  await writer.write(Uint8Array.of(1, 2));
  await writer.write(Uint8Array.of(0, 3, 4, 5).subarray(1));
  await writer.close();
  const reader = await files.openReader(getUri('third/stream'));
  results.streamByteCount = reader.byteCount;
  results.chunks = [[...(await reader.read(3, 10))], [...(await reader.read(1, 2))], [...(await reader.read(5, 1))]];
  await reader.close();
  return results;
};

exports.EXPECTED_FILES_CONTRACT = {
  overwrittenBytes: [1, 2, 3],
  copyBase64: 'AQID',
  rejectsCopyToExistingFile: true,
  rejectsMoveToExistingFile: true,
  sizes: [null, null, 3],
  rejectsMissingFile: true,
  streamByteCount: 5,
  chunks: [[4, 5], [2, 3], []],
};
