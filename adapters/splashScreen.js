// Keeps the native splash screen until the first screen can be drawn.
import { hide, preventAutoHideAsync } from 'expo-splash-screen';

export default function createSplashScreenAdapter() {
  preventAutoHideAsync();
  return { hide };
}
