import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../components/Button';
import { MenuSheet } from '../../components/MenuSheet';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { isPagedListEmpty } from '../../hooks/paging';
import { useProducts } from '../../hooks/products';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { ProductRow } from './components/ProductRow';

type Props = StaticScreenProps<{ archived: boolean } | undefined>;

export function CatalogueScreen({ route }: Props): ReactNode {
  const archived = route.params?.archived ?? false;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const products = useProducts({ search, archived });
  const isEmpty = isPagedListEmpty(products) && !search && !searchText;
  const addAction: ButtonProps = {
    label: t('catalogue.addProduct'),
    icon: 'add',
    onPress: () => navigation.navigate('NewProduct'),
  };
  const importAction = {
    label: t('imports.importSpreadsheet'),
    icon: 'document-text-outline',
    variant: 'secondary',
    onPress: () => navigation.navigate('Import', { kind: 'products' }),
  } satisfies ButtonProps;

  return (
    <Screen
      title={t(archived ? 'catalogue.archivedProducts' : 'catalogue.title')}
      subtitle={isEmpty && !archived ? t('catalogue.noProducts') : undefined}
      query={products}
      actions={[
        !archived && {
          icon: 'ellipsis-horizontal',
          label: t('common.more'),
          onPress: () => setIsMenuOpen(true),
        },
      ]}
      toolbar={
        !isEmpty && (
          <SearchField
            placeholder={t('catalogue.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        )
      }
      footer={!isEmpty && !archived && <Button {...addAction} />}
    >
      <PagedList
        query={products}
        isFiltered={search !== ''}
        renderItem={product => (
          <ProductRow
            product={product}
            onPress={() => navigation.navigate('EditProduct', { productId: product.id })}
          />
        )}
        empty={
          archived
            ? {
                icon: 'archive-outline',
                title: t('catalogue.noArchived'),
                message: t('catalogue.archiveHint'),
              }
            : {
                title: t('catalogue.emptyTitle'),
                message: t('catalogue.emptyMessage'),
                actions: [addAction, importAction],
              }
        }
      />
      {isMenuOpen && (
        <MenuSheet
          title={t('catalogue.title')}
          onClose={() => setIsMenuOpen(false)}
          items={[
            { icon: importAction.icon, title: importAction.label, onPress: importAction.onPress },
            {
              icon: 'calculator-outline',
              title: t('catalogue.taxRates'),
              onPress: () => navigation.navigate('TaxRates'),
            },
            {
              icon: 'archive-outline',
              title: t('catalogue.archivedProducts'),
              onPress: () => navigation.push('Catalogue', { archived: true }),
            },
          ]}
        />
      )}
    </Screen>
  );
}
