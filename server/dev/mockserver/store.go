package main

import (
	"maps"
	"net/http"
	"path"
	"slices"
	"strings"
	"sync"

	"github.com/google/uuid"

	"rostra/api"
	"rostra/dev/examples"
)

type record = map[string]any

// store holds one table for each collection, which is a path whose GET lists items and whose POST answers 201.
type store struct {
	// itemExamples maps a collection's route to the record that its tables start with.
	itemExamples map[string]record

	mutex sync.Mutex
	// tables maps a collection's request path to its records.
	tables map[string][]record
}

func newStore(operations []api.Operation) *store {
	itemExamples := map[string]record{}
	for _, operation := range operations {
		create := operation.PathItem.Post
		if operation.Method != http.MethodGet || create == nil || findReply(create).Status != http.StatusCreated {
			continue
		}
		if items := examples.ListProperties(findReply(operation.Operation).Schema)["items"]; items != nil {
			itemExamples[operation.Path], _ = examples.Build(items.Items.Value).(record)
		}
	}
	return &store{itemExamples: itemExamples, tables: map[string][]record{}}
}

// apply performs a request on its table and writes the result over response, which holds the example.
// It changes nothing for an operation outside the collections.
func (s *store) apply(operation api.Operation, requestPath string, request, response record) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.openTable(operation.Path, requestPath) {
		s.applyToCollection(operation.Method, operation.Path, requestPath, request, response)
	} else if strings.HasSuffix(operation.Path, "}") && s.openTable(path.Dir(operation.Path), path.Dir(requestPath)) {
		s.applyToRecord(operation.Method, path.Dir(requestPath), path.Base(requestPath), request, response)
	}
}

// openTable reports whether route is a collection, and gives a new table its example record.
func (s *store) openTable(route, tablePath string) bool {
	example, isCollection := s.itemExamples[route]
	if _, exists := s.tables[tablePath]; isCollection && !exists {
		s.tables[tablePath] = []record{maps.Clone(example)}
	}
	return isCollection
}

func (s *store) applyToCollection(method, route, tablePath string, request, response record) {
	switch method {
	case http.MethodGet:
		items := []record{}
		for _, stored := range s.tables[tablePath] {
			items = append(items, maps.Clone(stored))
		}
		response["items"] = items
	case http.MethodPost:
		created := maps.Clone(s.itemExamples[route])
		created["id"] = uuid.NewString()
		maps.Copy(created, request)
		if s.findIndex(tablePath, created["id"]) < 0 {
			s.tables[tablePath] = slices.Insert(s.tables[tablePath], 0, created)
		}
		maps.Copy(response, created)
	}
}

func (s *store) applyToRecord(method, tablePath, id string, request, response record) {
	index := s.findIndex(tablePath, id)
	if index < 0 {
		return
	}
	if method == http.MethodDelete {
		s.tables[tablePath] = slices.Delete(s.tables[tablePath], index, index+1)
		return
	}
	maps.Copy(s.tables[tablePath][index], request)
	maps.Copy(response, s.tables[tablePath][index])
}

func (s *store) findIndex(tablePath string, id any) int {
	idText, _ := id.(string)
	return slices.IndexFunc(s.tables[tablePath], func(stored record) bool { return stored["id"] == idText })
}
