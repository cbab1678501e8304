import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/src/shared/atoms/Button';
import { IconButton } from '@/src/shared/atoms/IconButton';
import { TextField } from '@/src/shared/atoms/TextField';
import { ListGroup } from '@/src/shared/components/ListGroup';
import { showToast } from '@/src/shared/components/showToast';
import { useAsyncAction } from '@/src/shared/hooks/useAsyncAction';
import { SPACING } from '@/src/shared/theme/tokens';

import { HeaderPreview } from './HeaderPreview';
import { useReportLogo } from '../hooks/useReportLogo';
import { useSettings } from '../hooks/useSettings';

export function ReportSection(): ReactElement {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  const logo = useReportLogo();
  const [draftTitle, setDraftTitle] = useState<string | null>(null);
  const title = draftTitle ?? settings.reportTitle;
  const saveTitle = useAsyncAction(async () => {
    await updateSettings({ reportTitle: title });
    setDraftTitle(null);
    showToast(t('settings.report.titleSaved'));
  });

  function editTitle(text: string): void {
    setDraftTitle(text);
    saveTitle.clearError();
  }

  return (
    <ListGroup title={t('settings.report.title')} footnote={t('settings.report.footnote')}>
      <View style={styles.content}>
        <HeaderPreview title={title.trim() || t('report.defaultTitle')} logoUri={logo.uri} />
        <TextField
          label={t('settings.report.titleLabel')}
          placeholder={t('report.defaultTitle')}
          value={title}
          error={saveTitle.errorText}
          returnKeyType="done"
          onChangeText={editTitle}
          onSubmitEditing={() => saveTitle.run()}
        />
        {title !== settings.reportTitle && (
          <Button
            size="regular"
            label={t('settings.report.saveTitle')}
            isLoading={saveTitle.isPending}
            onPress={saveTitle.run}
          />
        )}
        <View style={styles.logoActions}>
          <Button
            variant="secondary"
            size="regular"
            icon="image-outline"
            label={t(logo.uri ? 'settings.report.changeLogo' : 'settings.report.chooseLogo')}
            isLoading={logo.choose.isPending}
            onPress={logo.choose.run}
            style={styles.chooseButton}
          />
          {logo.uri !== null && (
            <IconButton
              variant="secondary"
              icon="trash-outline"
              label={t('settings.report.removeLogo')}
              onPress={logo.remove.run}
            />
          )}
        </View>
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
  logoActions: { flexDirection: 'row', gap: SPACING.sm },
  chooseButton: { flex: 1 },
});
