/** Also set in package.json, the Xcode project and Gradle. A test keeps the four equal. */
export const APP_VERSION = '1.0.0';
