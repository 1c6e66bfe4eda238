import { speak, stop } from "expo-speech";

/** Says Korean text in the device's own voice. Resolves when it ends or is stopped. */
export const say = (text: string): Promise<void> =>
  new Promise((resolve, onError) =>
    speak(text, { language: "ko-KR", onDone: resolve, onStopped: resolve, onError }),
  );

export const stopSpeaking = (): void => void stop();
