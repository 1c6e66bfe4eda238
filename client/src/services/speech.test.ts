import { speak, stop } from "expo-speech";
import { say, stopSpeaking } from "./speech";

jest.mock("expo-speech", () => ({ speak: jest.fn(), stop: jest.fn() }));

test("a headline is said in Korean, and is over when it ends or is stopped", async () => {
  const [first, second] = [say("단수 안내"), say("휴관 안내")];
  expect(speak.mock.calls[0]).toMatchObject(["단수 안내", { language: "ko-KR" }]);
  speak.mock.calls[0][1].onDone();
  stop.mockImplementation(speak.mock.calls[1][1].onStopped);
  stopSpeaking();
  await expect(Promise.all([first, second])).resolves.toHaveLength(2);
});

test("a device with no voice fails", async () => {
  speak.mockImplementation((_text, { onError }) => onError(new Error("no voice")));
  await expect(say("단수 안내")).rejects.toThrow("no voice");
});
