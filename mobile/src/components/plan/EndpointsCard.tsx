import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { Card } from '@/components/common/Card';
import { RoundButton } from '@/components/common/RoundButton';
import { MAX_SEARCH_TEXT_LENGTH, SearchField } from '@/components/common/SearchField';
import { MicrophoneButton } from '@/components/speech/MicrophoneButton';
import { useLanguage } from '@/hooks/useLanguage';
import type { EndpointName, PlanForm } from '@/hooks/usePlanForm';
import { createThemedStyles, useColors } from '@/theme/theme';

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
        trailing={<MicrophoneButton fieldLabel={label} onTranscript={setInputText} />}
      />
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

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center' },
  fields: { flex: 1, marginRight: -4 },
  divider: { height: 1, marginLeft: 44, marginRight: 16, backgroundColor: colors.outline },
}));
