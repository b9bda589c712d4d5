package service

import (
	"context"
	"errors"
	"fmt"

	"tramo/server/internal/model"
	"tramo/server/internal/store"
)

const maxCatalogItemCount = 10_000

// SaveCatalog creates or renames a catalog, and adds or updates the given items. It deletes no item.
func (s *Service) SaveCatalog(
	ctx context.Context, actor model.Actor, operationID, catalogID model.ID, input model.CatalogInput, keptKeys []string,
) (model.CatalogResult, error) {
	return applyOperation(ctx, s, actor, operationID, func(tx *store.Tx) (result model.CatalogResult, err error) {
		if _, err := lockProjectAs(ctx, tx, actor, input.ProjectID, model.RoleAdmin); err != nil {
			return result, err
		}
		stored, err := tx.GetCatalog(ctx, catalogID)
		if err := requireProjectOrMissing(err, stored.ProjectID, input.ProjectID); err != nil {
			return result, err
		}
		result.Catalog = model.Catalog{ID: catalogID, ProjectID: input.ProjectID, Name: input.Name}
		if isStored := err == nil; isStored {
			if result.Catalog, err = keepStoredProperties(result.Catalog, stored, keptKeys); err != nil {
				return result, err
			}
		}
		if result.Catalog.Name, err = requireName("name", result.Catalog.Name); err != nil {
			return result, err
		}
		if result.Items, err = buildCatalogItems(ctx, tx, catalogID, input.Items); err != nil {
			return result, err
		}
		return result, tx.SaveCatalog(ctx, result.Catalog, result.Items)
	})
}

// requireProjectOrMissing takes the outcome of reading an entity that a request creates or edits in
// projectID, and rejects an entity of another project.
func requireProjectOrMissing(readErr error, storedProjectID, projectID model.ID) error {
	switch {
	case errors.Is(readErr, store.ErrNotFound):
		return nil
	case readErr == nil && storedProjectID != projectID:
		return model.NewError(model.ProblemCodeForbidden, "the id belongs to another project than projectId")
	default:
		return readErr
	}
}

// buildCatalogItems keeps the order of stored items and appends new ones.
func buildCatalogItems(ctx context.Context, tx *store.Tx, catalogID model.ID, inputs []model.CatalogItemInput) ([]model.CatalogItem, error) {
	if err := validateCatalogItems(inputs); err != nil {
		return nil, err
	}
	keys := make([]store.CatalogItemKey, len(inputs))
	for index, input := range inputs {
		keys[index] = store.CatalogItemKey{CatalogID: catalogID, Code: input.Code}
	}
	storedItems, err := tx.FindCatalogItems(ctx, keys)
	if err != nil {
		return nil, err
	}
	itemCount, err := tx.CountCatalogItems(ctx, catalogID)
	if err != nil {
		return nil, err
	}

	items := make([]model.CatalogItem, len(inputs))
	for index, input := range inputs {
		item, isStored := storedItems[keys[index]]
		if !isStored {
			item = model.CatalogItem{CatalogID: catalogID, Code: input.Code, Order: itemCount}
			itemCount++
		}
		item.Label, item.Active = normalizeName(input.Label), input.Active
		items[index] = item
	}
	if itemCount > maxCatalogItemCount {
		rejection := model.NewError(model.ProblemCodeLimitExceeded, "the catalog would have %d items", itemCount)
		rejection.Limit, rejection.Count = new(maxCatalogItemCount), &itemCount
		return nil, rejection
	}
	return items, nil
}

// validateCatalogItems does not normalize codes, since queued records already refer to them.
func validateCatalogItems(inputs []model.CatalogItemInput) error {
	codes := make(map[string]bool, len(inputs))
	for index, input := range inputs {
		switch {
		case normalizeName(input.Code) == "":
			return model.NewFieldError(fmt.Sprintf("items.%d.code", index), model.FieldErrorCodeRequired)
		case codes[input.Code]:
			return model.NewFieldError(fmt.Sprintf("items.%d.code", index), model.FieldErrorCodeDuplicate)
		case normalizeName(input.Label) == "":
			return model.NewFieldError(fmt.Sprintf("items.%d.label", index), model.FieldErrorCodeRequired)
		}
		codes[input.Code] = true
	}
	return nil
}
