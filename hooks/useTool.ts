import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { ToolName } from '../model/playback/together';
import { RunningTools } from '../services/RunningTools';
import { useLivePart, useService } from './services';

/** For a screen with its own controls for a tool, which the bar above the tabs then leaves out. */
export function useTool(name: ToolName): { running: boolean; stop(): void } {
  const tools = useService(RunningTools);
  useFocusEffect(
    useCallback(() => {
      const { onScreen } = tools;
      const entry = { name };
      onScreen.set([...onScreen.get(), entry]);
      return () => onScreen.set(onScreen.get().filter(each => each !== entry));
    }, [tools, name]),
  );
  return {
    running: useLivePart(tools.names, names => names.includes(name)),
    stop: () => tools.stop(name),
  };
}
