/** An Android emulator or a USB phone reaches localhost after `adb reverse tcp:4000 tcp:4000`. */
export const devApiUrl = process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:4000';
