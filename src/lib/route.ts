import type { AudioRoute, HeadphoneKind, OutputKind } from '@/types/audio';

import type { CalibrationProfile } from './records';

export function isHeadphones(output: OutputKind): output is HeadphoneKind {
  return output === 'wired' || output === 'usb';
}

export function wasMeasuredOn(profile: CalibrationProfile, route: AudioRoute): boolean {
  return profile.input === route.input && profile.outputName === route.outputName;
}
