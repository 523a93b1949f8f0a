import type { Guide } from './guides';
import { PLATFORM_NAMES } from './platformNames';

const { store, storeOperator, backup } = PLATFORM_NAMES;

/** The only copy of the policy. Publish the same text at `extra.privacyPolicyUrl` in app.json. */
export const PRIVACY_POLICY: Guide = [
  {
    heading: 'Nothing is collected',
    text: 'Andante sends nothing to us or to anyone else. It has no account, advertising, analytics or tracking.',
  },
  {
    heading: 'Your voice is never recorded',
    text: 'With your permission, the microphone is on during DAF, calibration and easy-onset exercises, and only while Andante is on screen. Sound is processed live, in memory, and is gone moments later. You can withdraw the permission in your device’s settings.',
  },
  {
    heading: 'What stays on your device',
    text: 'Your practice log: when each session took place, its length, settings and results, and any note or rating that you add.\n\nYour own texts, their drafts and your syllable corrections.\n\nYour settings, your calibration with the name of the headphones, a record of the unlock, and a random number that tells this installation from another.',
  },
  {
    heading: 'The widget',
    text: 'If you add the widget, anyone who sees your home screen can see your streak and today’s minutes.',
  },
  {
    heading: 'Backups',
    text: `If you back up your device, for example with ${backup}, the backup includes Andante’s data. Your log, notes, ratings, own texts, drafts, syllable corrections and settings come back from it. Calibration and the unlock do not. We cannot read your backups.`,
  },
  {
    heading: 'The purchase',
    text: `The unlock is sold through ${store}, under ${storeOperator}’s privacy policy. Andante asks the store for the price and whether you own the unlock. We receive the store’s sales reports, and never your card details.`,
  },
  {
    heading: 'Keeping and deleting',
    text: 'Your data is kept until you delete it. You can delete a session or a text at any time, and “Clear all” removes the whole log with its notes and ratings. Uninstalling Andante removes everything from this device. A copy in a backup stays until that backup is replaced or deleted.',
  },
  {
    heading: 'Questions',
    text: `To ask about this policy, use the support details on Andante’s page in ${store}.`,
  },
];
