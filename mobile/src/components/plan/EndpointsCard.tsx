import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { RoundButton } from '@/components/common/RoundButton';
import { MAX_SEARCH_TEXT_LENGTH, SearchField } from '@/components/common/SearchField';
import { MicrophoneButton } from '@/components/speech/MicrophoneButton';
import { useLanguage } from '@/hooks/useLanguage';
import type { EndpointName, PlanForm } from '@/hooks/usePlanForm';
import { createThemedStyles, useColors } from '@/theme/theme';

/** From the left edge of a `SearchField` to its text. */
const TEXT_INSET = 44;

/** The field that the rider is typing in. */
export interface EndpointEdit {
  name: EndpointName;
  inputText: string;
}

interface EndpointsCardProps {
  form: PlanForm;
  edit: EndpointEdit | null;
  inputRefs: Record<EndpointName, Ref<TextInput>>;
  onEdit: (edit: EndpointEdit) => void;
  onSubmitEdit: () => void;
  onSwap: () => void;
}

export function EndpointsCard({
  form,
  edit,
  inputRefs,
  onEdit,
  onSubmitEdit,
  onSwap,
}: EndpointsCardProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const language = useLanguage();

  function renderField(name: EndpointName): ReactNode {
    const choice = form[name];
    const isEditing = edit?.name === name;
    const label = t(`plan.${name}`);
    const chosenText =
      choice === 'current' ? t('common.currentLocation') : (choice?.label[language] ?? '');
    const setInputText = (inputText: string): void => onEdit({ name, inputText });
    return (
      <View style={styles.field}>
        <View style={styles.input}>
          <SearchField
            ref={inputRefs[name]}
            label={label}
            icon={name === 'from' ? 'locate' : 'location'}
            iconColor={name === 'from' ? colors.brand : colors.danger}
            value={isEditing ? edit.inputText : chosenText}
            placeholder={chosenText || label}
            isClearable={isEditing}
            maxLength={isEditing ? MAX_SEARCH_TEXT_LENGTH : undefined}
            onFocus={() => !isEditing && setInputText('')}
            onChangeText={setInputText}
            onSubmitEditing={onSubmitEdit}
          />
          {!isEditing && chosenText !== '' && <EllipsizedValue text={chosenText} />}
        </View>
        <MicrophoneButton fieldLabel={label} onTranscript={setInputText} />
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.fields}>
        {renderField('from')}
        <View style={styles.divider} />
        {renderField('to')}
      </View>
      {!edit && (
        <RoundButton
          icon="swap-vertical"
          label={t('plan.swap')}
          color={colors.secondaryText}
          onPress={onSwap}
        />
      )}
    </Card>
  );
}

/** Covers the text of a `TextInput`, which on Android clips a long value without an ellipsis. */
function EllipsizedValue({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.valueOverlay}>
      <AppText numberOfLines={1} maxFontSizeMultiplier={1.5} style={styles.value}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center' },
  fields: { flex: 1 },
  field: { flexDirection: 'row', alignItems: 'center' },
  input: { flex: 1 },
  valueOverlay: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: TEXT_INSET,
    right: 0,
    justifyContent: 'center',
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  value: { fontSize: 17 },
  divider: { height: 1, marginLeft: TEXT_INSET, marginRight: 16, backgroundColor: colors.outline },
}));
