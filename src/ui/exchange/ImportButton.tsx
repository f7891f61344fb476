import type { ReactNode } from 'react';

import { Button } from '../components/Button';
import { useRunAction } from '../hooks/useRunAction';
import { useServices } from '../servicesContext';
import { enqueueDocuments, OPEN_FAILURE_TEXT } from './ImportQueue';

export function ImportButton(): ReactNode {
  const { documentPicker } = useServices();
  const runAction = useRunAction();
  const pickFiles = async (): Promise<void> => enqueueDocuments(await documentPicker.pickDocuments());
  return <Button icon="file-download" label="Import" onPress={() => runAction(pickFiles, OPEN_FAILURE_TEXT)} />;
}
