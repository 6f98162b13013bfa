// Command bundle merges base.yaml and modules/*.yaml into openapi.yaml.
package main

import (
	"bytes"
	"fmt"
	"log"
	"os"
	"path/filepath"
	"slices"

	"go.yaml.in/yaml/v3"
)

type object = map[string]any

const header = "# Code generated from base.yaml and modules/ by go generate. DO NOT EDIT.\n"

func main() {
	if err := writeBundle(); err != nil {
		log.Fatal(err)
	}
}

func writeBundle() error {
	modulePaths, err := filepath.Glob("modules/*.yaml")
	if err != nil {
		return err
	}
	document := object{}
	for _, path := range append([]string{"base.yaml"}, modulePaths...) {
		if err := mergeFile(document, path); err != nil {
			return fmt.Errorf("%s: %w", path, err)
		}
	}
	addSharedDeclarations(document)

	output := bytes.NewBufferString(header)
	encoder := yaml.NewEncoder(output)
	encoder.SetIndent(2)
	if err := encoder.Encode(document); err != nil {
		return err
	}
	return os.WriteFile("openapi.yaml", output.Bytes(), 0o644)
}

func mergeFile(document object, path string) error {
	content, err := os.ReadFile(path)
	if err != nil {
		return err
	}
	var module object
	if err := yaml.Unmarshal(content, &module); err != nil {
		return err
	}
	// Depth 2 reaches paths.<path>.<method> and components.<kind>.<name>.
	return mergeObjects(document, module, 2)
}

// mergeObjects copies source into target. It descends depth levels, and below that a repeated key is an error.
func mergeObjects(target, source object, depth int) error {
	for key, value := range source {
		existing, exists := target[key]
		if !exists {
			target[key] = value
			continue
		}
		existingObject, targetIsObject := existing.(object)
		valueObject, sourceIsObject := value.(object)
		if depth == 0 || !targetIsObject || !sourceIsObject {
			return fmt.Errorf("%s is already defined", key)
		}
		if err := mergeObjects(existingObject, valueObject, depth-1); err != nil {
			return fmt.Errorf("%s: %w", key, err)
		}
	}
	return nil
}

// addSharedDeclarations gives each operation the problem response, and each public one an empty security list.
func addSharedDeclarations(document object) {
	for _, item := range document["paths"].(object) {
		for _, value := range item.(object) {
			operation, isOperation := value.(object)
			if !isOperation {
				continue
			}
			operation["responses"].(object)["default"] = object{"$ref": "#/components/responses/Problem"}
			if roles, _ := operation["x-roles"].([]any); slices.Contains(roles, "public") {
				operation["security"] = []any{}
			}
		}
	}
}
