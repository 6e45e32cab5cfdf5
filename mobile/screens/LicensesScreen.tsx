import licenses from '../assets/licenses.json';
import { Row, Screen, Sheet, Text } from '../components/base';
import { RowList } from '../components/lists';
import { useSelectedItem } from '../hooks/useSelectedItem';

export function LicensesScreen() {
  const { selected, open, close } = useSelectedItem(licenses.packages);
  return (
    <Screen back title="Licences">
      <RowList
        data={licenses.packages}
        ListHeaderComponent={
          <Text variant="second" tone="foregroundMuted" className="px-4 pb-2 pt-4">
            Farhail is built with this open-source software.
          </Text>
        }
        renderItem={({ item }) => (
          <Row title={item.id} detail={item.license} onPress={() => open(item.id)} />
        )}
      />
      <Sheet title={selected?.id ?? ''} open={!!selected} onClose={close}>
        <Text variant="second" tone="foregroundMuted" className="px-6">
          {selected && licenses.texts[selected.textIndex]}
        </Text>
      </Sheet>
    </Screen>
  );
}
