import { useRef, useState, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import type { MapHandle } from '@/components/map/types';
import { useServices } from '@/services/ServicesContext';
import { showToast } from '@/stores/toastStore';

import type { ItineraryMessage } from './itineraryMessage';
import { ShareCard } from './ShareCard';

const IMAGE_TIMEOUT_MS = 15_000;

interface ItineraryShare {
  /** Must be rendered, so that it can be captured. */
  card: ReactNode;
  isPreparing: boolean;
  /** Shares the text and the picture, or the text alone if the picture fails. */
  shareItinerary: () => void;
  shareImage: () => void;
}

export function useItineraryShare(
  message: ItineraryMessage,
  mapRef: RefObject<MapHandle | null>,
): ItineraryShare {
  const { t } = useTranslation();
  const { share } = useServices();
  const cardRef = useRef<View>(null);
  const [cardImage, setCardImage] = useState<{ mapImageUri: string; onLoad: () => void }>();
  const [isPreparing, setIsPreparing] = useState(false);

  async function captureCard(): Promise<string | undefined> {
    const mapImageUri = await mapRef.current?.captureImage();
    if (!mapImageUri) {
      return undefined;
    }
    await new Promise<void>((onLoad) => setCardImage({ mapImageUri, onLoad }));
    return share.captureView(cardRef);
  }

  /** Resolves to undefined when the picture fails or takes too long. */
  async function prepareImage(): Promise<string | undefined> {
    setIsPreparing(true);
    const imageUri = await new Promise<string | undefined>((resolve) => {
      const timeout = setTimeout(resolve, IMAGE_TIMEOUT_MS);
      void captureCard()
        .then(resolve, () => resolve(undefined))
        .finally(() => clearTimeout(timeout));
    });
    setCardImage(undefined);
    setIsPreparing(false);
    return imageUri;
  }

  function reportFailure(): void {
    showToast({ message: t('plan.share.failed') });
  }

  return {
    card: cardImage && <ShareCard ref={cardRef} message={message} {...cardImage} />,
    isPreparing,
    shareItinerary: () =>
      prepareImage()
        .then((imageUri) => share.share({ title: message.title, message: message.text, imageUri }))
        .catch(reportFailure),
    shareImage: () =>
      prepareImage()
        .then((imageUri) => (imageUri ? share.shareImage(imageUri) : reportFailure()))
        .catch(reportFailure),
  };
}
