// Command mockserver serves every route of the OpenAPI file from memory. It holds no business rules:
// it stores what is sent to a collection and answers all other operations with their examples.
package main

import (
	"flag"
	"fmt"
	"net/http"
	"os"

	"rostra/dev/devhttp"
	"rostra/dev/faults"
)

func main() {
	var ports devhttp.Ports
	ports.RegisterFlags()
	flag.Parse()

	if err := runServer(ports); err != nil {
		fmt.Fprintln(os.Stderr, "mockserver:", err)
		os.Exit(1)
	}
}

func runServer(ports devhttp.Ports) error {
	listener, err := devhttp.Listen(ports.APIHost, ports.APIPort)
	if err != nil {
		return err
	}
	injector := new(faults.Injector)
	if err := devhttp.ServeInBackground(ports.ToolsPort, devhttp.NewToolsRouter(injector)); err != nil {
		return err
	}
	router, err := newRouter()
	if err != nil {
		return err
	}
	return http.Serve(listener, devhttp.WrapAPI(router, injector))
}
