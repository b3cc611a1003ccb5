import { useState, type ReactElement } from 'react';
import type { ListedFavourite } from '../../stores/favourites-store';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { TextField } from '../../ui/text-field';
import { saveOrShowError } from '../../ui/toast';
import { useApp } from '../use-app';

const MAX_LABEL_LENGTH = 80;

interface EditFavouriteSheetProps {
  favourite: ListedFavourite;
  onClose: () => void;
}

export function EditFavouriteSheet({ favourite, onClose }: EditFavouriteSheetProps): ReactElement {
  const { favourites } = useApp();
  const [label, setLabel] = useState(favourite.label);

  async function writeAndClose(write: Promise<void>): Promise<void> {
    if (await saveOrShowError(write)) onClose();
  }

  function saveLabel(): void {
    void writeAndClose(favourites.rename(favourite.id, label.trim() || favourite.target));
  }

  return (
    <Sheet
      title="Edit favourite"
      isOpen
      hasUnsavedChanges={label !== favourite.label}
      onClose={onClose}
    >
      <TextField
        kind="text"
        label="Label"
        note={`${favourite.tool.title} · ${favourite.target}`}
        maxLength={MAX_LABEL_LENGTH}
        value={label}
        onChange={setLabel}
        onSubmit={saveLabel}
      />
      <Button label="Save" onPress={saveLabel} />
      <Button
        label="Delete favourite"
        variant="danger"
        onPress={() => void writeAndClose(favourites.remove(favourite.id))}
      />
    </Sheet>
  );
}
