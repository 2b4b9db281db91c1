declare const firebaseFiles: {
  android?: string;
  ios?: string;
  hasCrashlytics: boolean;
};
export default firebaseFiles;
