// The stock, rates and history of route.params.materialId.
import Button from '../../../components/common/Button';
import ListRow from '../../../components/common/ListRow';
import RecordList from '../../../components/common/RecordList';
import { confirmAction } from '../../../components/overlays/dialogs';
import { ROUTES } from '../../../constants/routes';
import { useDeps } from '../../../contexts/DepsContext';
import useIsNarrow from '../../../hooks/useIsNarrow';
import useLiveQuery from '../../../hooks/useLiveQuery';
import usePagedQuery from '../../../hooks/usePagedQuery';
import { formatDate, formatMonth } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import useHouse from '../../houses/hooks/useHouse';
import MaterialOverview from '../components/MaterialOverview';
import StockActions from '../components/StockActions';
import { MOVE_KINDS } from '../constants';
import { setMaterialArchived } from '../services/materialService';
import { describeStockMove, formatStockChange, formatStockQuantity, formatUnitRate } from '../services/materialText';
import { getMaterialOverview, listStockMoves } from '../services/stockQueries';

export default function MaterialDetailScreen({ navigation, route }) {
  const { houseId, materialId } = route.params;
  const deps = useDeps();
  const isNarrow = useIsNarrow();
  const { houseName, isCompleted } = useHouse(houseId);
  const overviewQuery = useLiveQuery(getMaterialOverview, materialId);
  const movesQuery = usePagedQuery(listStockMoves, { materialId });
  const material = overviewQuery.data;
  const isEditable = Boolean(material) && !isCompleted;
  const openRoute = (routeName, params) => navigation.navigate(routeName, { houseId, ...params });
  const openMove = ({ id, kind }) =>
    kind === 'Receipt'
      ? openRoute(ROUTES.deliveryForm, { moveId: id })
      : openRoute(ROUTES.stockMoveForm, { kind, recordId: id });

  async function archiveMaterial() {
    const message = `Warnings for ${material.name} stop. Its history stays, and you can bring it back.`;
    if (await confirmAction({ title: 'No longer needed?', message, confirmLabel: 'Archive' })) {
      await setMaterialArchived(deps, materialId, true);
    }
  }

  // A balance is negative only before a later receipt of the same day, so it is not a stock that the site had.
  const renderRow = (move) => (
    <ListRow
      icon={!isNarrow && MOVE_KINDS[move.kind].icon}
      title={describeStockMove(move)}
      subtitle={joinDetails(
        formatDate(move.date),
        move.ratePaise !== null && formatUnitRate(move.ratePaise, material.unit),
        move.kind !== 'Use' && move.note,
      )}
      value={formatStockChange(move.qty, material.unit)}
      valueTone={move.qty > 0 ? 'success' : 'default'}
      detail={move.balance >= 0 && `${formatStockQuantity(move.balance, material.unit)} left`}
      onPress={() => openMove(move)}
    />
  );
  const footer = material?.isArchived ? (
    <Button
      variant="secondary"
      icon="arrow-undo-outline"
      label="Needed again"
      onPress={() => setMaterialArchived(deps, materialId, false)}
    />
  ) : (
    <StockActions houseId={houseId} materialId={materialId} />
  );

  return (
    <RecordList
      title={material?.name ?? 'Material'}
      subtitle={houseName}
      actions={[
        material?.isMonitored && { icon: 'archive-outline', label: 'No longer needed', onPress: archiveMaterial },
        isEditable && {
          icon: 'create-outline',
          label: 'Edit material',
          onPress: () => openRoute(ROUTES.materialForm, { recordId: materialId }),
        },
      ]}
      query={movesQuery}
      headerQueries={[overviewQuery]}
      header={
        material && (
          <MaterialOverview
            material={material}
            onCount={() => openRoute(ROUTES.stockMoveForm, { kind: 'Count', materialId })}
          />
        )
      }
      getSection={(move) => ({ title: formatMonth(move.date) })}
      renderRow={renderRow}
      emptyState={{
        icon: 'swap-vertical-outline',
        title: 'Nothing received or used',
        message: isEditable && 'Add a delivery when it reaches the site.',
      }}
      footer={isEditable && footer}
    />
  );
}
