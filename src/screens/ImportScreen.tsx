import { ImportGuide } from '../components/importing/ImportGuide';
import { ImportPreview } from '../components/importing/ImportPreview';
import { ImportResult } from '../components/importing/ImportResult';
import { useImport } from '../components/importing/useImport';

export function ImportScreen() {
  const { preview, receipt, choose, save, undo } = useImport();
  if (receipt) {
    return <ImportResult receipt={receipt} onUndo={() => undo(receipt)} />;
  }
  if (preview) {
    return (
      <ImportPreview
        key={preview.id}
        preview={preview}
        onSave={save}
        onChoose={choose}
      />
    );
  }
  return <ImportGuide onChoose={choose} />;
}
