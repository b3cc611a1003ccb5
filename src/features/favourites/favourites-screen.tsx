import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { IconButton } from '../../ui/button';
import { RowCard } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen, ScreenTitle, ScrollColumn } from '../../ui/screen';
import { useWindowLayout } from '../../ui/use-window-layout';
import { openTool, repeatRun } from '../navigation';
import { EmptyTab } from '../shell/empty-tab';
import { useApp } from '../use-app';
import { EditFavouriteSheet } from './edit-favourite-sheet';

export const FavouritesScreen = observer(function FavouritesScreen() {
  const app = useApp();
  const { favourites } = app.favourites;
  const { isNarrow, hasLargeText } = useWindowLayout();
  const isStacked = isNarrow && hasLargeText;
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
            <Row
              key={id}
              gap="none"
              justify="flex-end"
              isWrapping
              style={isStacked && styles.stackedRow}
            >
              <Column isFlexible={!isStacked} style={isStacked && styles.fullWidth}>
                <ListRow
                  icon={isNarrow ? undefined : tool.icon}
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

const styles = StyleSheet.create((theme) => ({
  stackedRow: { paddingBottom: theme.space.md },
  fullWidth: { width: '100%' },
}));
