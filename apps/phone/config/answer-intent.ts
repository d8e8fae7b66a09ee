/**
 * Android delivers a notification's Answer to `onNewIntent` if the killed app is still among the
 * recent apps, and React Native drops that intent while it starts. This plugin stores it as the
 * activity's intent, which the call library reads once it has loaded.
 */
import { withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

const CLASS_HEADER = 'class MainActivity : ReactActivity() {';

const STORE_NEW_INTENT = `
  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }
`;

export const withAnswerIntent: ConfigPlugin = (config) =>
  withMainActivity(config, (activityConfig) => {
    const { modResults } = activityConfig;
    if (!modResults.contents.includes(CLASS_HEADER)) {
      throw new Error(`MainActivity.kt has no line "${CLASS_HEADER}"`);
    }
    if (!modResults.contents.includes(STORE_NEW_INTENT)) {
      modResults.contents = modResults.contents.replace(
        CLASS_HEADER,
        CLASS_HEADER + STORE_NEW_INTENT,
      );
    }
    return activityConfig;
  });
