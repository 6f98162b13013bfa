// Command devserver runs the real API with a demo college, a mail catcher and fault rules.
package main

import (
	"cmp"
	"context"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"golang.org/x/crypto/bcrypt"

	"rostra/dev/devhttp"
	"rostra/dev/faults"
	"rostra/dev/mailcatcher"
	"rostra/internal/config"
	"rostra/internal/mail"
	"rostra/internal/server"
)

// jwtSecret is constant so that sessions outlive a restart.
const jwtSecret = "the development server's token secret"

type options struct {
	devhttp.Ports
	PublicURL        string
	DatabaseSuffix   string
	Fresh            bool
	StartTime        time.Time
	PreviewDirectory string
	PreviewPort      int
	LogLevel         slog.Level
}

func main() {
	var settings options
	settings.RegisterFlags()
	flag.StringVar(&settings.PublicURL, "public-url", "", "base of the links in mail (default: the API on loopback)")
	flag.StringVar(&settings.DatabaseSuffix, "database-suffix", "", "text appended to the database name of DATABASE_URL")
	flag.BoolVar(&settings.Fresh, "fresh", false, "drop the database first")
	flag.TextVar(&settings.StartTime, "start-time", time.Now(), "RFC 3339 instant at which the server's clock starts")
	flag.StringVar(&settings.PreviewDirectory, "preview-directory", "", "exported browser preview to serve")
	flag.IntVar(&settings.PreviewPort, "preview-port", 8081, "loopback port of -preview-directory")
	flag.TextVar(&settings.LogLevel, "log-level", slog.LevelWarn, "lowest level to log; info logs each request")
	flag.Parse()

	if err := runServer(settings); err != nil {
		fmt.Fprintln(os.Stderr, "devserver:", err)
		os.Exit(1)
	}
}

func runServer(settings options) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	clockOffset := time.Until(settings.StartTime)
	getTime := func() time.Time { return time.Now().Add(clockOffset).Round(0) }

	// Every port is bound first, so a second instance stops before it touches the database.
	listener, err := devhttp.Listen(settings.APIHost, settings.APIPort)
	if err != nil {
		return err
	}
	injector := new(faults.Injector)
	sender, err := startTools(settings, injector)
	if err != nil {
		return err
	}
	pool, err := prepareDatabase(ctx, settings, getTime())
	if err != nil {
		return err
	}
	defer pool.Close()

	apiServer, err := server.New(server.Options{
		Config: config.Config{
			PublicURL: cmp.Or(settings.PublicURL, fmt.Sprintf("http://%s:%d", devhttp.LoopbackHost, settings.APIPort)),
			JWTSecret: jwtSecret, SignUpOpen: true, SMTP: sender,
		},
		DB:         pool,
		Logger:     slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel})),
		Now:        getTime,
		BcryptCost: bcrypt.MinCost,
	})
	if err != nil {
		return err
	}
	apiServer.Handler = devhttp.WrapAPI(apiServer.Handler, injector)
	return apiServer.Serve(ctx, listener)
}

// startTools starts the mail catcher, the tools and the preview, and returns a sender for the catcher.
func startTools(settings options, injector *faults.Injector) (mail.SMTPSender, error) {
	catcher := new(mailcatcher.Catcher)
	router := devhttp.NewToolsRouter(injector)
	catcher.RegisterRoutes(router)
	if err := devhttp.ServeInBackground(settings.ToolsPort, router); err != nil {
		return mail.SMTPSender{}, err
	}
	if settings.PreviewDirectory != "" {
		if err := devhttp.ServeInBackground(settings.PreviewPort, newPreviewHandler(os.DirFS(settings.PreviewDirectory))); err != nil {
			return mail.SMTPSender{}, err
		}
	}
	listener, err := devhttp.Listen(devhttp.LoopbackHost, 0)
	if err != nil {
		return mail.SMTPSender{}, err
	}
	catcher.ServeInBackground(listener)
	return mail.SMTPSender{
		Host: devhttp.LoopbackHost, Port: listener.Addr().(*net.TCPAddr).Port, From: "Rostra <rostra@lakeside.example>", TLS: "none",
	}, nil
}
