// Says why a result cannot become the budget of a completed house.
import Notice from '../../../components/common/Notice';

export default function CompletedHouseNotice({ house }) {
  return <Notice message={`${house.name} is completed, so its budget cannot be changed.`} />;
}
