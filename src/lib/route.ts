import type { AudioRoute, HeadphoneKind, OutputKind } from '@/types/audio';

import type { Calibration } from './schemas';

export function isHeadphones(output: OutputKind): output is HeadphoneKind {
  return output === 'wired' || output === 'usb';
}

export function isSameOutput(a: AudioRoute, b: AudioRoute): boolean {
  return a.output === b.output && a.outputName === b.outputName;
}

/** The route with the input that a stream would really use. */
export function resolveInput(route: AudioRoute, useBuiltInMicrophone: boolean): AudioRoute {
  return useBuiltInMicrophone ? { ...route, input: 'built-in' } : route;
}

export function findProfile(calibration: Calibration, output: OutputKind) {
  return isHeadphones(output) ? calibration[output] : undefined;
}

export function isMmapAllowed(calibration: Calibration, output: OutputKind): boolean {
  return calibration.allowMmapByOutput[output] ?? true;
}

/** Whether a profile was measured on exactly this input, output and data path. */
export function isRouteCalibrated(calibration: Calibration, route: AudioRoute): boolean {
  const profile = findProfile(calibration, route.output);
  return (
    profile?.input === route.input &&
    profile.outputName === route.outputName &&
    profile.allowMmap === isMmapAllowed(calibration, route.output)
  );
}

/** Without headphones there is no route to compare, so any profile is enough. */
export function needsCalibration(calibration: Calibration, route: AudioRoute): boolean {
  if (isHeadphones(route.output)) return !isRouteCalibrated(calibration, route);
  return !calibration.wired && !calibration.usb;
}
