// The footer buttons that log use and add a delivery, for one material if materialId is set.
import { useNavigation } from '@react-navigation/native';
import Button from '../../../components/common/Button';
import Row from '../../../components/common/Row';
import { ROUTES } from '../../../constants/routes';
import useIsNarrow from '../../../hooks/useIsNarrow';

export default function StockActions({ houseId, materialId, isUseAvailable = true }) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const openRoute = (routeName, params) => navigation.navigate(routeName, { houseId, materialId, ...params });
  return (
    <Row isEqualWidth>
      {isUseAvailable && (
        <Button
          variant="secondary"
          icon={!isNarrow && 'remove'}
          label="Log use"
          onPress={() => openRoute(ROUTES.stockMoveForm, { kind: 'Use' })}
        />
      )}
      <Button
        icon={!isNarrow && 'download-outline'}
        label="Add delivery"
        onPress={() => openRoute(ROUTES.deliveryForm)}
      />
    </Row>
  );
}
