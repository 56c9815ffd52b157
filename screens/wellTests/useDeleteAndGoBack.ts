import { useEffect, useState } from 'react';
import type { Mutation } from '../../domain/mutations';
import { useSubmitMutations } from '../../hooks/useSubmitMutations';
import { useAppNavigation } from '../../navigation/routes';

/** Goes back in an effect, after the render that has removed or reset a form with a discard guard. */
export function useDeleteAndGoBack(): (deletion: Mutation) => void {
  const navigation = useAppNavigation();
  const submit = useSubmitMutations();
  const [isDeleted, setIsDeleted] = useState(false);
  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);
  return deletion => setIsDeleted(submit(deletion));
}
