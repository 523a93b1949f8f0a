import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useStore } from 'zustand';

import { createCalibrationTool } from '@/stores/tools/calibrationTool';

import { useStores } from '../useStores';
import { useSubscription } from '../useSubscription';
import { useAwake } from './useAwake';
import { useScreenExit } from './useScreenExit';

/** Binds the calibration controller to its screen. */
export function useCalibrationTool() {
  const navigation = useNavigation();
  const stores = useStores();
  const { audio, toasts } = stores;
  const [tool] = useState(() => createCalibrationTool(stores));
  const state = useStore(tool);
  const isSaved = useRef(false);

  useAwake(state.step.name === 'measuring' || state.step.name === 'tuning');
  useSubscription(audio.onOutputChange, tool.handleOutputChange);
  useScreenExit((reason) => {
    if (reason === 'background') return tool.handleBackground();
    if (tool.getMeasurement() && !isSaved.current) {
      toasts.show({
        kind: 'note',
        text: 'Nothing was saved',
        detail: 'Calibration is kept only after step 2.',
      });
    }
    tool.reset();
  });

  async function saveAndExit() {
    const result = await tool.saveProfile();
    if (result === 'refused') return;
    isSaved.current = true;
    if (result === 'stored') toasts.show({ kind: 'done', text: 'Calibration saved' });
    if (navigation.isFocused()) navigation.goBack();
  }

  return { ...state, tool, saveAndExit };
}
