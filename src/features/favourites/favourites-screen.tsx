import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { IconButton } from '../../ui/button';
import { RowCard } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen, ScreenTitle, ScrollColumn } from '../../ui/screen';
import { openTool, repeatRun } from '../navigation';
import { EmptyTab } from '../shell/empty-tab';
import { useApp } from '../use-app';
import { EditFavouriteSheet } from './edit-favourite-sheet';

export const FavouritesScreen = observer(function FavouritesScreen() {
  const app = useApp();
  const { favourites } = app.favourites;
  const [editedId, setEditedId] = useState<string | null>(null);
  const editedFavourite = favourites.find(({ id }) => id === editedId);

  if (favourites.length === 0) {
    return (
      <EmptyTab
        screenTitle="Favourites"
        icon="star"
        title="No favourites yet"
        message="Tap the star beside Run in any tool to keep a target here."
      />
    );
  }
  return (
    <Screen>
      <ScrollColumn>
        <ScreenTitle title="Favourites" />
        <RowCard>
          {favourites.map(({ id, tool, target, label, params }) => (
            <Row key={id} gap="none">
              <Column isFlexible>
                <ListRow
                  icon={tool.icon}
                  title={label}
                  subtitle={label === target ? tool.title : `${tool.title} · ${target}`}
                  onPress={() => void openTool(app, tool, params)}
                />
              </Column>
              <IconButton label={`Edit ${label}`} icon="pencil" onPress={() => setEditedId(id)} />
              <IconButton
                label={`Run ${label}`}
                icon="play"
                variant="secondary"
                onPress={() => void repeatRun(app, tool, params)}
              />
            </Row>
          ))}
        </RowCard>
      </ScrollColumn>
      {editedFavourite && (
        <EditFavouriteSheet favourite={editedFavourite} onClose={() => setEditedId(null)} />
      )}
    </Screen>
  );
});
