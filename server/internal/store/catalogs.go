package store

import (
	"context"

	"tramo/server/internal/model"
)

const selectCatalogItems = "SELECT catalog_id, code, label, active, sort_order AS `order` FROM catalog_items "

// CatalogItemKey identifies a catalog item.
type CatalogItemKey struct {
	CatalogID model.ID
	Code      string
}

// GetCatalog returns one catalog.
func (q *Queries) GetCatalog(ctx context.Context, catalogID model.ID) (model.Catalog, error) {
	var catalog model.Catalog
	err := q.get(ctx, &catalog, `SELECT id, project_id, name FROM catalogs WHERE id = ?`, catalogID)
	return catalog, err
}

// ListCatalogIDs returns the ids of the project's catalogs.
func (q *Queries) ListCatalogIDs(ctx context.Context, projectID model.ID) ([]model.ID, error) {
	var catalogIDs []model.ID
	err := q.list(ctx, &catalogIDs, `SELECT id FROM catalogs WHERE project_id = ?`, projectID)
	return catalogIDs, err
}

// ListChangedCatalogs returns the catalogs in changes.
func (q *Queries) ListChangedCatalogs(ctx context.Context, changes ChangeRange) ([]model.Catalog, error) {
	var catalogs []model.Catalog
	err := q.list(ctx, &catalogs, `SELECT id, project_id, name FROM catalogs `+whereChanged, changes.args()...)
	return catalogs, err
}

// ListChangedCatalogItems returns the catalog items in changes.
func (q *Queries) ListChangedCatalogItems(ctx context.Context, changes ChangeRange) ([]model.CatalogItem, error) {
	var items []model.CatalogItem
	err := q.list(ctx, &items, selectCatalogItems+whereChanged, changes.args()...)
	return items, err
}

// CountCatalogItems counts the items of a catalog, inactive ones included.
func (q *Queries) CountCatalogItems(ctx context.Context, catalogID model.ID) (int, error) {
	var itemCount int
	err := q.get(ctx, &itemCount, `SELECT COUNT(*) FROM catalog_items WHERE catalog_id = ?`, catalogID)
	return itemCount, err
}

// FindCatalogItems returns the items that exist for keys, and possibly other items of their catalogs.
func (q *Queries) FindCatalogItems(ctx context.Context, keys []CatalogItemKey) (map[CatalogItemKey]model.CatalogItem, error) {
	itemsByKey := make(map[CatalogItemKey]model.CatalogItem, len(keys))
	if len(keys) == 0 {
		return itemsByKey, nil
	}
	var catalogIDs, codes []string
	for index, key := range keys {
		if index == 0 || key.CatalogID != keys[index-1].CatalogID {
			catalogIDs = append(catalogIDs, key.CatalogID)
		}
		codes = append(codes, key.Code)
	}
	var items []model.CatalogItem
	err := q.listIn(ctx, &items, selectCatalogItems+`WHERE catalog_id IN (?) AND code IN (?)`, catalogIDs, codes)
	for _, item := range items {
		itemsByKey[CatalogItemKey{item.CatalogID, item.Code}] = item
	}
	return itemsByKey, err
}

// SaveCatalog inserts or updates a catalog and items, each with its own position in the change feed.
func (tx *Tx) SaveCatalog(ctx context.Context, catalog model.Catalog, items []model.CatalogItem) error {
	sequence, err := tx.ReserveSequences(ctx, catalog.ProjectID, 1+len(items))
	if err != nil {
		return err
	}
	_, err = tx.exec(ctx, `
		INSERT INTO catalogs (id, project_id, name, sequence) VALUES (?, ?, ?, ?)
		ON DUPLICATE KEY UPDATE name = VALUES(name), sequence = VALUES(sequence)`,
		catalog.ID, catalog.ProjectID, catalog.Name, sequence)
	if err != nil {
		return err
	}
	rows := make([][]any, len(items))
	for index, item := range items {
		sequence++
		rows[index] = []any{catalog.ID, item.Code, catalog.ProjectID, item.Label, item.Active, item.Order, sequence}
	}
	return tx.insertRows(ctx, `
		INSERT INTO catalog_items (catalog_id, code, project_id, label, active, sort_order, sequence) VALUES %s
		ON DUPLICATE KEY UPDATE label = VALUES(label), active = VALUES(active), sequence = VALUES(sequence)`, rows)
}
