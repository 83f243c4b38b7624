import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { PromptDialog } from '@/components/ui/PromptDialog';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { useServiceContext } from '@/hooks/appContexts';
import { listProjects } from '@/storage/projectRepository';
import type { ScreenProps } from './routes';

export function LibraryScreen({ navigation }: ScreenProps<'Library'>) {
  const { database } = useServiceContext();
  const [open, setOpen] = useState(0);
  return (
    <Screen>
      <RowGroup title="Projects">
        {listProjects(database).map(project => (
          <Row
            key={project.id}
            title={project.title}
            onPress={() => navigation.navigate('Editor', { projectId: project.id })}
          />
        ))}
      </RowGroup>
      <Button label="Sheet" onPress={() => setOpen(1)} />
      <Sheet isOpen={open === 1} title="Import video" onClose={() => setOpen(0)}>
        <RowGroup>
          <Row title="Dialog" icon="image" onPress={() => setOpen(2)} />
          <Row title="Files" icon="folder" onPress={() => setOpen(2)} />
        </RowGroup>
      </Sheet>
      <Dialog
        onDismiss={() => setOpen(0)}
        content={
          open === 2
            ? {
                title: 'Delete?',
                message: 'Hello there',
                actions: [
                  { label: 'Cancel' },
                  { label: 'Prompt', variant: 'main', onPress: () => setOpen(3) },
                ],
              }
            : null
        }
      />
      <PromptDialog
        isOpen={open === 3}
        title="Rename"
        field={{ label: 'Name' }}
        initialText="abc"
        submitLabel="Save"
        onSubmit={() => 'No'}
        onClose={() => setOpen(0)}
      />
    </Screen>
  );
}
