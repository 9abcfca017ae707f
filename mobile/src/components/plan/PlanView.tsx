import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, type TextInput } from 'react-native';

import { FullScreenModal } from '@/components/common/FullScreenModal';
import { PillButton } from '@/components/common/PillButton';
import { BandLayout } from '@/components/layout/BandLayout';
import { BandMenuButton } from '@/components/layout/BandMenuButton';
import { LocationList } from '@/components/locations/LocationList';
import { MapPointPicker } from '@/components/locations/MapPointPicker';
import type { LocationChoice } from '@/core/searchCentre';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useLocationSuggestions } from '@/hooks/useLocationSuggestions';
import { useNowMs } from '@/hooks/useNowMs';
import { ENDPOINT_NAMES, usePlanForm, type EndpointName } from '@/hooks/usePlanForm';
import type { JourneyDraft } from '@/navigation/journeyParams';
import { addRecentLocation } from '@/stores/locationsStore';
import { metrics } from '@/theme/metrics';

import { EndpointsCard, type EndpointEdit } from './EndpointsCard';
import { JourneyTimeSheet } from './JourneyTimeSheet';
import { formatJourneyTime } from './journeyTimeText';
import { PlanResults } from './PlanResults';
import { PlanStart } from './PlanStart';
import { SavedLocations } from './SavedLocations';

/** The Plan tab, starting from `draft`. */
export function PlanView({ draft }: { draft: JourneyDraft }): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const form = usePlanForm(draft);
  const [edit, setEdit] = useState<EndpointEdit | null>(null);
  const [isTimeSheetOpen, setIsTimeSheetOpen] = useState(false);
  const [isMapOpen, setIsMapOpen] = useState(false);
  const search = useLocationSuggestions(edit?.inputText ?? '', 'hongKong');
  const fromInputRef = useRef<TextInput>(null);
  const toInputRef = useRef<TextInput>(null);
  const missingEndpoint = ENDPOINT_NAMES.find((name) => form[name] === null);

  function startEditing(name: EndpointName): void {
    setEdit({ name, inputText: '' });
    (name === 'from' ? fromInputRef : toInputRef).current?.focus();
  }

  function stopEditing(): void {
    Keyboard.dismiss();
    setEdit(null);
    setIsMapOpen(false);
  }

  function selectEndpoint(name: EndpointName, choice: LocationChoice): void {
    if (choice !== 'current') {
      addRecentLocation(choice);
    }
    form.submit({ [name]: choice });
    stopEditing();
  }

  /** Takes the first suggestion for text that the rider typed but did not pick from. */
  function submitForm(): void {
    if (edit && search.suggestions.length > 0) {
      selectEndpoint(edit.name, search.suggestions[0].centre);
    } else if (search.searchText !== '') {
      Keyboard.dismiss();
    } else if (missingEndpoint) {
      startEditing(missingEndpoint);
    } else {
      form.submit();
      stopEditing();
    }
  }

  useHardwareBack(edit ? stopEditing : null);

  return (
    <BandLayout
      hasBackButton={edit !== null}
      onBack={stopEditing}
      title={
        <BandMenuButton
          icon="time-outline"
          label={formatJourneyTime(t, form.time, nowMs)}
          accessibilityHint={t('plan.time.hint')}
          onPress={() => setIsTimeSheetOpen(true)}
        />
      }
      bandContent={
        <>
          <EndpointsCard
            form={form}
            edit={edit}
            inputRefs={{ from: fromInputRef, to: toInputRef }}
            onEdit={setEdit}
            onSubmitEdit={submitForm}
            onSwap={() => form.submit({ from: form.to, to: form.from })}
          />
          {!edit && (
            <PillButton variant="callToAction" label={t('plan.submit')} onPress={submitForm} />
          )}
        </>
      }
    >
      {edit ? (
        <LocationList
          search={search}
          hasCurrentLocation={
            !form.locationFailure && form[edit.name === 'from' ? 'to' : 'from'] !== 'current'
          }
          savedLocations={
            <SavedLocations onSelect={(centre) => selectEndpoint(edit.name, centre)} />
          }
          onSelect={(choice) => selectEndpoint(edit.name, choice)}
          onChooseOnMap={() => setIsMapOpen(true)}
        />
      ) : (
        <ScrollView
          // The picker for Home and Work is a descendant, and its rows must work with the keyboard open.
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {missingEndpoint ? (
            <PlanStart
              missingEndpoint={missingEndpoint}
              locationFailure={form.locationFailure}
              onSelect={(centre) => selectEndpoint(missingEndpoint, centre)}
              onSearch={() => startEditing(missingEndpoint)}
            />
          ) : (
            <PlanResults
              journey={form.journey}
              onRefresh={form.time.timeKind === 'now' ? () => form.submit() : undefined}
              onChangeTime={() => setIsTimeSheetOpen(true)}
              onChangeEndpoint={startEditing}
            />
          )}
        </ScrollView>
      )}
      {edit && isMapOpen && (
        <FullScreenModal onRequestClose={() => setIsMapOpen(false)}>
          <MapPointPicker
            onSelect={(centre) => selectEndpoint(edit.name, centre)}
            onClose={() => setIsMapOpen(false)}
          />
        </FullScreenModal>
      )}
      {isTimeSheetOpen && (
        <JourneyTimeSheet
          time={form.time}
          onChange={(time) => form.submit({ time })}
          onClose={() => setIsTimeSheetOpen(false)}
        />
      )}
    </BandLayout>
  );
}

const styles = StyleSheet.create({
  content: { padding: metrics.margin },
});
