import {useMutation} from '@tanstack/react-query';
import {useDiagnostics} from '@ustapad/core/hooks/diagnostics/useDiagnostics';
import {useClient} from '@ustapad/core/hooks/useSession';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {useShareErrorLog} from '@/hooks/useShareErrorLog';
import {useServices} from '@/providers/ServicesProvider';
import {Banner, Button, ErrorState} from '@components/ui';

export function UnreadableScreen(): ReactNode {
  const {t} = useTranslation();
  const client = useClient();
  const {files} = useServices();
  const {makeStoredBookFile} = useDiagnostics();
  const shareLog = useShareErrorLog();
  const saving = useMutation({
    mutationFn: async () => files.save(await makeStoredBookFile()),
  });
  return (
    <ScrollView
      className="flex-1 bg-page"
      contentContainerClassName="grow justify-center px-page py-16">
      <View>
        <ErrorState
          title={t('auth.unreadable.title')}
          message={t('auth.unreadable.message')}
          onRetry={client.start}
        />
      </View>
      <View className="gap-gap px-card">
        <Button
          variant="secondary"
          label={t('diagnostics.saveBook')}
          busy={saving.isPending}
          onPress={() => saving.mutate()}
        />
        {saving.isError && (
          <Banner kind="error" message={t('diagnostics.saveBookFailed')} />
        )}
        <Button variant="secondary" {...shareLog} />
      </View>
    </ScrollView>
  );
}
