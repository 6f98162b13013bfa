package calendar

import (
	"fmt"
	"sync"
	"time"
)

var locationsByName sync.Map

// LoadLocation is time.LoadLocation with a cache, because each request needs its institution's zone.
// It refuses "" and "Local", which name the host's zone.
func LoadLocation(name string) (*time.Location, error) {
	if cached, ok := locationsByName.Load(name); ok {
		return cached.(*time.Location), nil
	}
	if name == "" || name == "Local" {
		return nil, fmt.Errorf("unknown time zone %q", name)
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return nil, err
	}
	locationsByName.Store(name, location)
	return location, nil
}
