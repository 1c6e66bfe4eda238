export const hasExactAlarmSetting = (): boolean => false;
export const openExactAlarmSetting = async (): Promise<void> => {};
export const askOnceForExactAlarms = async (): Promise<void> => {};
