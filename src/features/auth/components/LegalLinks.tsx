import {LEGAL_PAGES, legalPath} from '@ustapad/core/contract/operator';
import {useLanguage} from '@ustapad/core/hooks/useSession';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {useOpenServerPage} from '@/hooks/useOpenServerPage';
import {Text} from '@components/ui';

export function LegalLinks(): ReactNode {
  const {t} = useTranslation();
  const language = useLanguage();
  const open = useOpenServerPage();
  return (
    <View className="flex-row flex-wrap justify-center">
      {LEGAL_PAGES.map(page => (
        <Pressable
          key={page}
          role="link"
          onPress={() => void open(legalPath(page, language))}
          className="min-h-touch justify-center rounded-control px-2 active:bg-brand-tint">
          <Text variant="secondary" className="underline">
            {t(`help.legal.${page}`)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
