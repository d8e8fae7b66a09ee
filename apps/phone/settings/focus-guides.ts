/** The steps that let calls ring while the phone is silenced. The app never bypasses that itself. */
import type { DevicePlatform } from '@call-link/core/protocol/api.ts';

interface FocusGuide {
  /** The system's name for its silencing mode. */
  modeName: string;
  introduction: string;
  steps: string[];

  footnote: string;
}

export const FOCUS_GUIDES: Record<DevicePlatform, FocusGuide> = {
  ios: {
    modeName: 'Focus',
    introduction:
      'Focus and Do Not Disturb silence callers who are not contacts, which includes everyone who calls a link.',
    steps: [
      'Open Settings, tap Focus, and choose a Focus that you use.',
      'Tap Apps, then Allow Notifications From, and add this app.',
      'Tap People, and set Allow Calls From to Everybody.',
      'Turn that Focus on, and try a test ring.',
    ],
    footnote:
      'Step 3 also lets ordinary calls ring. Skip it if the test rings without it. Repeat the steps for each Focus.',
  },
  android: {
    modeName: 'Do Not Disturb',
    introduction:
      'Do Not Disturb silences callers who are not contacts, which includes everyone who calls a link.',
    steps: [
      'Open Settings, and search for Do Not Disturb.',
      'Tap Apps, and add this app to those that can interrupt.',
      'Tap People, then Calls, and choose Anyone.',
      'Turn Do Not Disturb on, and try a test ring.',
    ],
    footnote:
      'Step 3 also lets ordinary calls ring. Skip it if the test rings without it. After a force stop, open this app once so that calls ring again.',
  },
};
