import { type Guide, NOT_MEDICAL } from './guides';
import { PLATFORM_NAMES } from './platformNames';

export const SUPPORT_GUIDE: Guide = [
  {
    heading: 'Other people who stutter',
    text: 'STAMMA, in the UK, has a helpline and lists local and online groups. The National Stuttering Association runs groups across the United States. The Stuttering Foundation has free information and lists therapists in many countries. Andante is not connected with any of them.',
  },
  {
    heading: 'A therapist',
    text: 'A speech and language therapist can help you choose what to practise, and how to bring it into everyday talking. Ask your doctor for one with experience of stuttering.',
  },
  {
    heading: 'If your speech changes suddenly',
    text: 'Stuttering varies from day to day. But a sudden new change in speech, such as slurring or a stutter that you never had, needs urgent medical care. Call your local emergency number.',
  },
];

export const BACKUP_GUIDE: Guide = [
  {
    heading: 'What comes back',
    text: `Your log, notes, own texts and settings stay on this device. If ${PLATFORM_NAMES.backup} is on, they are part of it and come back on a new device.`,
  },
  {
    heading: 'What does not come back',
    text: `Calibration belongs to one device, so measure again on a new one. The unlock comes from ${PLATFORM_NAMES.store}: choose Restore.`,
  },
];

export const DISCLAIMER_GUIDE: Guide = [
  { heading: 'For practice', text: NOT_MEDICAL },
  {
    heading: 'Your own pace',
    text: 'These exercises are commonly used in speech therapy. They suit some people and not others, and no result is promised. Stop whenever your voice or ears feel strained.',
  },
];
