// On the form of a saved service or AMC, which its reminder opens, offers the filled-in form of the next one.
import { useNavigation, useRoute } from '@react-navigation/native';
import Notice from '../../../components/common/Notice';

export default function SuccessorNotice(noticeProps) {
  const navigation = useNavigation();
  const { name, params } = useRoute();
  const openSuccessor = () => navigation.replace(name, { houseId: params.houseId, predecessorId: params.recordId });
  return <Notice tone="accent" {...noticeProps} onPress={openSuccessor} />;
}
