import {letScreenRedraw} from '@ustapad/core/data/scheduling';
import {LIMITS} from '@ustapad/core/domain/records/limits';
import {prepareDecoding} from '@ustapad/core/features/spreadsheet/file/decodeText';
import type {ImportFlow} from '@ustapad/core/features/spreadsheet/hooks/useSpreadsheetImport';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useFilePicker} from '@/hooks/useFilePicker';
import {TextBox} from '@components/form';
import {Banner, Button, Screen, Text} from '@components/ui';
import {LastImportBanner} from './LastImportBanner';

interface ListChooserProps {
  flow: ImportFlow;
  pasted: string;
  onPastedChange: (text: string) => void;
}

export function ListChooser({
  flow,
  pasted,
  onPastedChange,
}: ListChooserProps): ReactNode {
  const {t} = useTranslation();
  const {pick, isPicking} = useFilePicker(LIMITS.spreadsheetBytes, async file =>
    flow.open(file === 'tooLarge' ? file : await file.read(0, file.size)),
  );
  const hasPasted = pasted !== '';

  async function chooseFile(): Promise<void> {
    pick();
    await letScreenRedraw();
    // The phone's own picker now covers the app, and works while JavaScript is busy.
    prepareDecoding();
  }

  return (
    <Screen
      title={t('spreadsheet.title')}
      footer={
        hasPasted && (
          <Button
            label={t('data.import.seePreview')}
            onPress={() => flow.paste(pasted)}
          />
        )
      }>
      {flow.failure ? <Banner kind="error" message={flow.failure} /> : null}
      <Text tone="muted">{t('spreadsheet.choose.intro')}</Text>
      <View className="gap-1.5 py-2">
        <Button
          variant={hasPasted ? 'secondary' : 'primary'}
          icon="file-table-outline"
          label={t('spreadsheet.choose.file')}
          busy={isPicking}
          onPress={chooseFile}
        />
        <Text variant="caption" className="text-center">
          {t('spreadsheet.choose.fileHint')}
        </Text>
      </View>
      <TextBox
        multiline
        label={t('data.import.paste')}
        hint={t('data.import.pasteHint')}
        placeholder={t('data.import.example')}
        value={pasted}
        onChangeText={onPastedChange}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <LastImportBanner flow={flow} />
    </Screen>
  );
}
