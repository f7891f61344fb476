import { useCallback, useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { PALETTE } from '../../core/graphics/palette';
import { FILTER_FIELDS, type FilterField, type SessionFilter } from '../../core/season/sessionList';
import type { Services } from '../../services/createServices';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useSessionQuery } from '../hooks/useSessionQuery';
import { useServices } from '../servicesContext';
import { OptionRow } from './OptionRow';

const FIELD_TEXTS: Record<FilterField, { label: string; allLabel: string }> = {
  trackId: { label: 'Track', allLabel: 'All tracks' },
  vehicleId: { label: 'Vehicle', allLabel: 'All vehicles' },
  riderName: { label: 'Rider', allLabel: 'All riders' },
};

function getValueName({ tracks, vehicles }: Services, field: FilterField, value: string | null): string {
  switch (field) {
    case 'trackId':
      return tracks.findTrack(value)?.name ?? 'No track';
    case 'vehicleId':
      return value === null
        ? 'No vehicle'
        : (vehicles.store.getState().vehicles.find(({ id }) => id === value)?.name ?? 'Deleted vehicle');
    case 'riderName':
      return value ?? 'Me';
  }
}

interface FilterProps {
  filter: SessionFilter;
  onChange: (filter: SessionFilter) => void;
}

function FilterDialog({
  field,
  filter,
  onChange,
  onClose,
}: FilterProps & { field: FilterField; onClose: () => void }): ReactNode {
  const services = useServices();
  const values = useSessionQuery(
    useCallback(
      ({ sessions }) => [...new Set(sessions.listSessions(Number.MAX_SAFE_INTEGER).map((session) => session[field]))],
      [field],
    ),
  );
  const { label, allLabel } = FIELD_TEXTS[field];
  return (
    <Dialog title={label} onDismiss={onClose} buttons={<Button label="Cancel" onPress={onClose} />}>
      <View role="radiogroup" aria-label={label}>
        {[undefined, ...values].map((value, index) => (
          <OptionRow
            key={index}
            title={value === undefined ? allLabel : getValueName(services, field, value)}
            isChecked={filter[field] === value}
            onPress={() => {
              onChange({ ...filter, [field]: value });
              onClose();
            }}
          />
        ))}
      </View>
    </Dialog>
  );
}

/** `children` follow the search field. */
export function SessionFilters({ filter, onChange, children }: FilterProps & { children: ReactNode }): ReactNode {
  const services = useServices();
  const [openField, setOpenField] = useState<FilterField | null>(null);
  const [areFieldsShown, setAreFieldsShown] = useState(false);
  function toggleFields(): void {
    if (areFieldsShown) onChange({ searchText: filter.searchText });
    setAreFieldsShown(!areFieldsShown);
  }
  return (
    <View style={styles.filters}>
      <View style={styles.fields}>
        <TextInput
          role="searchbox"
          aria-label="Search"
          placeholder="Search names, notes, dates"
          placeholderTextColor={PALETTE.secondaryText}
          keyboardAppearance="dark"
          returnKeyType="search"
          autoCorrect={false}
          disableFullscreenUI
          value={filter.searchText}
          onChangeText={(searchText) => onChange({ ...filter, searchText })}
          style={[styles.control(false), styles.search]}
        />
        <Button
          variant="icon"
          icon={areFieldsShown ? 'filter-list-off' : 'filter-list'}
          label={areFieldsShown ? 'Clear filters' : 'Filter'}
          onPress={toggleFields}
        />
        {children}
      </View>
      {areFieldsShown && (
        <View style={styles.fields}>
          {FILTER_FIELDS.map((field) => {
            const value = filter[field];
            const color = value === undefined ? 'text' : 'background';
            return (
              <Touchable
                key={field}
                onPress={() => setOpenField(field)}
                style={[styles.control(value !== undefined), styles.field]}
              >
                <AppText variant="strong" color={color} numberOfLines={1} style={styles.fieldText}>
                  {value === undefined ? FIELD_TEXTS[field].label : getValueName(services, field, value)}
                </AppText>
                <Icon name="arrow-drop-down" color={color} />
              </Touchable>
            );
          })}
        </View>
      )}
      {openField && (
        <FilterDialog field={openField} filter={filter} onChange={onChange} onClose={() => setOpenField(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create(({ colors, fonts, space, cornerRadius, maxContentWidth, minTouchSize }) => ({
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
    width: '100%',
    maxWidth: maxContentWidth,
    marginHorizontal: 'auto',
    padding: space.sm,
  },
  control: (isActive: boolean) => ({
    minHeight: minTouchSize,
    paddingLeft: space.md,
    borderWidth: 1,
    borderRadius: cornerRadius,
    borderColor: colors.secondaryText,
    backgroundColor: isActive ? colors.text : colors.surface,
  }),
  search: { flex: 1, minWidth: 0, color: colors.text, fontFamily: fonts.body, fontSize: 19 },
  fields: { flexGrow: 1, flexBasis: 300, flexDirection: 'row', gap: space.xs },
  field: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  fieldText: { flex: 1 },
}));
