import { useLocalSearchParams } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { IcdVersion } from '@/data/lookups/lookup-tables';
import { findIcdDetail, type IcdDetail, OTHER_VERSIONS } from '@/domain/lookups/icd-detail';
import { NotFoundScreen } from '@/features/shell/not-found-screen';
import { useCopyText } from '@/features/shell/use-copy-text';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { CardList } from '@/ui/card';
import { BottomBar, Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { SectionLabel } from '@/ui/section-label';
import { Text } from '@/ui/text';

import { DetailHero } from './detail-hero';
import { LookupList } from './lookup-list';
import { LookupRowButton } from './lookup-row-button';
import { SourceCredit } from './source-credit';

interface IcdScreenProps {
  version: IcdVersion;
  detail: IcdDetail;
}

function Equivalents({ version, detail }: IcdScreenProps): ReactNode {
  const { t } = useTranslation('lookups');
  if (detail.equivalents.length === 0) return null;
  const kind = detail.isMappingUnambiguous ? 'equivalent' : 'candidates';
  return (
    <>
      <SectionLabel className="mt-2">
        {t(`icd.${kind}`, { table: t(`tables.${OTHER_VERSIONS[version]}`) })}
      </SectionLabel>
      <CardList>
        {detail.equivalents.flatMap(({ cluster, rows }) => {
          const caption = rows.length > 1 ? t('icd.cluster', { cluster }) : undefined;
          return rows.map((row, index) => (
            <LookupRowButton key={`${cluster} ${index}`} row={{ ...row, caption }} />
          ));
        })}
        <Text size="caption" color="muted" className="px-3.5 py-2.5">
          {t(`icd.${kind}Note`)}
        </Text>
      </CardList>
    </>
  );
}

function Ancestors({ ancestors }: Pick<IcdDetail, 'ancestors'>): ReactNode {
  const { t } = useTranslation('lookups');
  const [chapter, ...lowerAncestors] = ancestors;
  if (!chapter) return null;
  return (
    <>
      <SectionLabel className="mt-2">{t('icd.ancestors')}</SectionLabel>
      <CardList>
        <LookupRowButton
          row={{
            ...chapter,
            code: undefined,
            caption: `${t('icd.kinds.chapter')} ${chapter.code}`,
          }}
        />
        {lowerAncestors.map(({ code, caption: range = '', ...row }) => {
          const caption = code ? t('icd.category', { code }) : `${t('icd.kinds.block')} ${range}`;
          return <LookupRowButton key={row.id} row={{ ...row, caption }} />;
        })}
      </CardList>
    </>
  );
}

function CopyBar({ code, title }: { code: string; title: string }): ReactNode {
  const { t } = useTranslation('lookups');
  const copyText = useCopyText();
  return (
    <BottomBar>
      <Button
        icon={Copy}
        label={t('icd.copyCode')}
        onPress={() => copyText(code)}
        className="flex-1"
      />
      <Button
        variant="outline"
        icon={Copy}
        label={t('icd.copyWithTitle')}
        onPress={() => copyText(`${code} - ${title}`)}
      />
    </BottomBar>
  );
}

function IcdScreen({ version, detail }: IcdScreenProps): ReactNode {
  const { t } = useTranslation('lookups');
  const { kind, code, title, caption, note, children, uri } = detail;
  return (
    <Screen footer={kind === 'code' && <CopyBar code={detail.id} title={title} />}>
      <ScreenHeader title={t(`tables.${version}`)} />
      <LookupList
        rows={children}
        header={
          <>
            <DetailHero
              label={t(`icd.kinds.${kind}`)}
              code={code}
              title={title}
              caption={caption}
            />
            {note && <Banner severity="neutral" text={t(`icd.notes.${note}`)} />}
            {children.rowCount > 0 && (
              <SectionLabel className="mt-2">{t('icd.children')}</SectionLabel>
            )}
          </>
        }
        footer={
          <>
            <Equivalents version={version} detail={detail} />
            <Ancestors ancestors={detail.ancestors} />
            {uri ? (
              <Text selectable size="label" font="mono" color="muted" className="px-1 pt-1">
                {uri}
              </Text>
            ) : null}
            <SourceCredit lookupId={version} />
          </>
        }
      />
    </Screen>
  );
}

/** Serves /icd/<cid10 or cid11>?id=<code>. */
export function IcdRoute(): ReactNode {
  const params = useLocalSearchParams<{ version: string; id?: string }>();
  const version = Object.values(OTHER_VERSIONS).find((value) => value === params.version);
  const id = String(params.id ?? '');
  const detail = useMemo(() => version && findIcdDetail(version, id), [id, version]);
  return version && detail ? <IcdScreen version={version} detail={detail} /> : <NotFoundScreen />;
}
