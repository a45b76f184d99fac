// The system's date dialog draws nothing in a browser, where a DateField opens the app's own calendar.
export const pickDay = null;
