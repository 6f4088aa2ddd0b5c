// Playback of one voice note. It pauses when its screen is covered or the app leaves the foreground.
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDeps } from '../../../contexts/DepsContext';
import { reportError } from '../../../contexts/overlays';
import { INITIAL_PLAYER_STATE, createVoicePlayer } from '../services/voicePlayer';

/** Returns `{ isPlaying, positionSec, play, pause, seekTo }`. The calling component must be keyed by voiceNote.id. */
export default function useVoicePlayer(voiceNote) {
  const deps = useDeps();
  const navigation = useNavigation();
  const [state, setState] = useState(INITIAL_PLAYER_STATE);
  const [player] = useState(() => createVoicePlayer(deps, voiceNote, { onChange: setState, onError: reportError }));

  useEffect(() => {
    const unsubscribeFromAppState = deps.appState.subscribe((appState) => appState !== 'active' && player.pause());
    const unsubscribeFromBlur = navigation.addListener('blur', player.pause);
    return () => {
      unsubscribeFromAppState();
      unsubscribeFromBlur();
      player.pause();
    };
  }, [deps, navigation, player]);

  return { ...state, ...player };
}
