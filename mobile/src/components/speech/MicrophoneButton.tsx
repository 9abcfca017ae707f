import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { RoundButton } from '@/components/common/RoundButton';
import { MAX_SEARCH_TEXT_LENGTH } from '@/components/common/SearchField';
import { usePermission } from '@/query/permissions';

import { ListeningSheet } from './ListeningSheet';

interface MicrophoneButtonProps {
  /** The label of the field that receives the text. */
  fieldLabel: string;
  onTranscript: (transcript: string) => void;
}

/** Asks for permission on first use, and is hidden once that is denied. */
export function MicrophoneButton({ fieldLabel, onTranscript }: MicrophoneButtonProps): ReactNode {
  const { t } = useTranslation();
  const permission = usePermission('speech');
  const [isListening, setIsListening] = useState(false);

  async function startListening(): Promise<void> {
    Keyboard.dismiss();
    const state = permission.state === 'granted' ? permission.state : await permission.request();
    setIsListening(state === 'granted');
  }

  function acceptTranscript(transcript: string): void {
    setIsListening(false);
    onTranscript(transcript.slice(0, MAX_SEARCH_TEXT_LENGTH));
  }

  if (permission.state === undefined || permission.state === 'denied') {
    return null;
  }
  return (
    <>
      <RoundButton
        icon="mic-outline"
        label={t('locations.speech.speak', { field: fieldLabel })}
        onPress={() => void startListening()}
      />
      {isListening && (
        <ListeningSheet onTranscript={acceptTranscript} onClose={() => setIsListening(false)} />
      )}
    </>
  );
}
