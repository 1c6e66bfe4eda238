export const say = (text: string): Promise<void> =>
  new Promise((resolve, reject) => {
    const utterance = new SpeechSynthesisUtterance(text);
    utterance.lang = "ko-KR";
    // A browser may otherwise pick a voice that runs on its maker's servers.
    const own = speechSynthesis.getVoices().find((one) => one.localService && /^ko/.test(one.lang));
    if (own) utterance.voice = own;
    utterance.onend = () => resolve();
    utterance.onerror = ({ error }) =>
      ["canceled", "interrupted"].includes(error) ? resolve() : reject(new Error(error));
    speechSynthesis.speak(utterance);
  });

export const stopSpeaking = (): void => window.speechSynthesis?.cancel();
