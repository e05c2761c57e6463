import { MAX_MY_STATIONS } from '@railticket/contract';
import { useTranslation } from 'react-i18next';
import {
  Button,
  IconButton,
} from '../../../../shared/components/button.component';
import {
  ErrorNotice,
  Notice,
} from '../../../../shared/components/notice.component';
import { Screen } from '../../../../shared/components/screen.component';
import { Row } from '../../../../shared/components/stack.component';
import {
  EmptyState,
  Loaded,
} from '../../../../shared/components/state.component';
import { StationCard } from '../../components/station-card.component';
import { StationEditor } from '../../components/station-editor.component';
import type { BoardView } from '../../hooks/boards.hook';
import { useMyStationViewModel } from './my-station.view-model';

export default function MyStationScreen() {
  const { t } = useTranslation();
  const { boards, stations, online, error, refresh, add, editor } =
    useMyStationViewModel();
  const empty = stations.length === 0;

  const content = (views: BoardView[]) => {
    if (empty) {
      return (
        <EmptyState
          icon="train-outline"
          title={t('station.emptyTitle')}
          text={t('station.emptyText', { max: MAX_MY_STATIONS })}
        >
          <Button
            icon="add"
            label={t('station.add')}
            disabled={!online}
            onPress={add}
          />
        </EmptyState>
      );
    }
    return editor.open ? (
      <StationEditor
        stations={stations}
        disabled={!online}
        onPutBefore={editor.putBefore}
        onRemove={editor.remove}
      />
    ) : (
      views.map(view => <StationCard key={view.station.id} view={view} />)
    );
  };

  return (
    <Screen
      title={t('common.tabs.MyStation')}
      onRefresh={refresh}
      besideTitle={
        !empty && (
          <Row gap="none">
            <Button
              look="quiet"
              label={t(editor.open ? 'station.done' : 'station.edit')}
              onPress={editor.toggle}
            />
            <IconButton
              icon="add"
              label={t('station.add')}
              disabled={!online}
              onPress={add}
            />
          </Row>
        )
      }
    >
      <ErrorNotice error={error} />
      {!online && boards.data && (empty || editor.open) && (
        <Notice
          tone="muted"
          icon="cloud-offline-outline"
          text={t('station.editOffline')}
        />
      )}
      <Loaded query={boards}>{content}</Loaded>
    </Screen>
  );
}
