import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { LinkPreview } from '../../notebook/links/preview';
import type { LinkInput } from '../../notebook/links/save';
import { ActionButton, LongList, Pinned, ProgressBar, Sheet } from '../common';
import { kindOfRow, PreviewRow, rowsOf } from './PreviewRow';
import { PreviewSummary } from './PreviewSummary';
import { usePreview } from './usePreview';

interface PreviewSheetProps {
  input: LinkInput;
  confirmLabel: string;
  onConfirm(): void;
}

/** All that these choices would send, word for word. */
export function PreviewSheet({
  input,
  confirmLabel,
  onConfirm,
}: PreviewSheetProps) {
  const { t } = useTranslation();
  const { preview, fraction } = usePreview(input);
  return (
    <Sheet
      tall
      title={t('links.preview.title')}
      footer={
        <ActionButton
          icon="cloud-upload-outline"
          label={confirmLabel}
          disabled={!preview}
          onPress={onConfirm}
        />
      }
    >
      {preview ? (
        <Content input={input} preview={preview} />
      ) : (
        <Pinned>
          <ProgressBar label={t('links.preview.loading')} fraction={fraction} />
        </Pinned>
      )}
    </Sheet>
  );
}

function Content(props: { input: LinkInput; preview: LinkPreview }) {
  const rows = useMemo(() => rowsOf(props.preview), [props.preview]);
  return (
    <LongList
      data={rows}
      getItemType={kindOfRow}
      ListHeaderComponent={<PreviewSummary {...props} />}
      renderItem={({ item }) => <PreviewRow row={item} />}
    />
  );
}
