export const canCheckInBackground = async (): Promise<boolean> => false;
export const syncBackgroundCheck = async (): Promise<void> => {};
