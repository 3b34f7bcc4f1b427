import { useLocalSearchParams } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileX from 'lucide-react-native/icons/file-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findDrug } from '@/domain/lookups/drug-rows';
import { NotFoundScreen } from '@/features/shell/not-found-screen';
import { useServices } from '@/services/services-context';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { BottomBar, Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { showSnackbar } from '@/ui/snackbar';

import { useLabel } from './use-label';

function BrowserBar({ url }: { url: string }): ReactNode {
  const { t } = useTranslation('lookups');
  const { openInBrowser } = useServices();
  return (
    <BottomBar>
      <Button
        variant="soft"
        icon={ExternalLink}
        label={t('label.openInBrowser')}
        onPress={() =>
          void openInBrowser(url).catch(() => showSnackbar({ text: t('label.browserFailed') }))
        }
        className="flex-1"
      />
    </BottomBar>
  );
}

interface LabelContentProps {
  label: ReturnType<typeof useLabel>;
  onRetry: () => void;
}

function LabelContent({ label, onRetry }: LabelContentProps): ReactNode {
  const { t } = useTranslation(['lookups', 'common']);
  const { LabelPage } = useServices();
  const { status, url } = label;
  const retryAction = { label: t('common:retry'), onPress: onRetry };

  if (status === 'unavailable' || (status === 'slow' && !url)) {
    return (
      <EmptyState
        icon={status === 'slow' ? Hourglass : FileX}
        title={t(`label.${status}Title`)}
        message={t(`label.${status}Message`)}
        action={retryAction}
      />
    );
  }
  return (
    <>
      <View aria-live="polite" className="px-margin pb-3">
        {status === 'loading' && (
          <Banner severity="neutral" icon={Hourglass} text={t('label.loading')} />
        )}
        {status === 'slow' && (
          <Banner
            severity="neutral"
            icon={Hourglass}
            title={t('label.slowTitle')}
            text={t('label.slowMessage')}
            action={retryAction}
          />
        )}
        {status === 'loaded' && <Banner severity="neutral" text={t('label.scope')} />}
      </View>
      {url ? (
        <LabelPage url={url} onLoad={label.markLoaded} onError={label.markUnavailable} />
      ) : null}
    </>
  );
}

interface LabelScreenProps {
  productName: string;
  labelSetId: string;
  onRetry: () => void;
}

function LabelScreen({ productName, labelSetId, onRetry }: LabelScreenProps): ReactNode {
  const { t } = useTranslation('lookups');
  const label = useLabel(labelSetId);
  return (
    <Screen footer={label.url ? <BrowserBar url={label.url} /> : null}>
      <ScreenHeader title={t('label.of', { product: productName })} />
      <LabelContent label={label} onRetry={onRetry} />
    </Screen>
  );
}

/** Serves /label/<labelSetId>?drug=<id>. */
export function LabelRoute(): ReactNode {
  const { labelSetId, drug = '' } = useLocalSearchParams<{ labelSetId: string; drug?: string }>();
  const [attemptCount, setAttemptCount] = useState(1);
  const product = findDrug(drug)?.products.find((each) => each.labelSetId === labelSetId);
  if (!product) return <NotFoundScreen />;
  return (
    <LabelScreen
      key={`${labelSetId} ${attemptCount}`}
      productName={product.name}
      labelSetId={labelSetId}
      onRetry={() => setAttemptCount(attemptCount + 1)}
    />
  );
}
