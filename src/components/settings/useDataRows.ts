import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../hooks/useFormats';
import { useDeleteAll } from '../backup/useDeleteAll';
import { useExportBackup } from '../backup/useExportBackup';
import { useLastBackup } from '../backup/useLastBackup';
import { useReplacedNotebooks } from '../backup/useReplacedNotebooks';
import { useRestore } from '../backup/useRestore';
import type { RowProps } from '../common';
import { useExport } from '../exporting/useExport';
import { usePickFile } from '../../hooks/usePickFile';

export function useDataRows(): RowProps[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { date } = useFormats();
  const { copies, lookAgain } = useReplacedNotebooks();
  const { importBackup, bringBack } = useRestore();
  const deleteAll = useDeleteAll();
  const exportBackup = useExportBackup();
  const exportQuotes = useExport();
  const lastBackup = useLastBackup();
  const pickFile = usePickFile();

  const rows: (RowProps | undefined)[] = [
    {
      icon: 'tray-arrow-down',
      tone: 'paragraph',
      title: t('importScreen.row'),
      subtitle: t('importScreen.rowHint'),
      onPress: () => navigation.navigate('Import'),
    },
    {
      icon: 'export-variant',
      tone: 'phrase',
      title: t('common.exportQuotes'),
      subtitle: t('exportSheet.everything'),
      onPress: () => exportQuotes({ of: 'everything' }),
    },
    {
      icon: 'archive-arrow-up-outline',
      tone: 'good',
      title: t('backup.export.title'),
      subtitle: lastBackup ?? t('backup.export.never'),
      onPress: exportBackup,
    },
    {
      icon: 'archive-arrow-down-outline',
      tone: 'vocabulary',
      title: t('backup.import.title'),
      subtitle: t('backup.import.hint'),
      onPress: () => pickFile(importBackup).then(lookAgain),
    },
    copies[0] && {
      icon: 'history',
      tone: 'dialogue',
      title: t('backup.bringBack.title'),
      subtitle: t('backup.bringBack.replacedOn', {
        date: date(copies[0].replacedAt),
      }),
      onPress: () => bringBack(copies).then(lookAgain),
    },
    {
      icon: 'delete-forever-outline',
      tone: 'danger',
      title: t('backup.deleteAll.title'),
      onPress: () => deleteAll().then(lookAgain),
    },
  ];
  return rows.filter(row => row !== undefined);
}
