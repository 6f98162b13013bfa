package faulttest

import (
	"bufio"
	"encoding/json"
	"fmt"
	"log"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	waitTimeout  = time.Minute
	pollInterval = 20 * time.Millisecond
)

var binaryPath string

func TestMain(m *testing.M) {
	directory, err := os.MkdirTemp("", "rostra-faulttest")
	if err != nil {
		log.Fatal(err)
	}
	defer os.RemoveAll(directory)
	binaryPath = filepath.Join(directory, "rostra")
	if output, err := exec.Command("go", "build", "-o", binaryPath, "rostra/cmd/rostra").CombinedOutput(); err != nil {
		log.Panicf("build the server: %v\n%s", err, output)
	}
	m.Run()
}

// process is one run of `rostra serve`.
type process struct {
	t       *testing.T
	command *exec.Cmd
	// addresses maps the message of a log entry to the address that it reports.
	addresses sync.Map
	exited    chan struct{}
}

// startProcess returns without waiting for the server to listen. settings have the form NAME=value.
func startProcess(t *testing.T, databaseURL string, settings ...string) *process {
	t.Helper()
	started := &process{t: t, command: exec.Command(binaryPath, "serve"), exited: make(chan struct{})}
	started.command.Env = append(os.Environ(),
		"DATABASE_URL="+databaseURL, "HTTP_ADDR=127.0.0.1:0", "METRICS_ADDR=", "PUBLIC_URL=https://rostra.example",
		"JWT_SECRET=a test secret of at least 32 bytes", "SMTP_HOST=127.0.0.1", "SMTP_TLS=none", "SMTP_USERNAME=",
		"SMTP_FROM=rostra@example.com", startMailServer(t).formatPortSetting())
	started.command.Env = append(started.command.Env, settings...)
	started.command.Stderr = t.Output()
	stdout, err := started.command.StdoutPipe()
	require.NoError(t, err)
	require.NoError(t, started.command.Start())
	go started.readLog(bufio.NewScanner(stdout))
	t.Cleanup(started.kill)
	return started
}

func (p *process) readLog(lines *bufio.Scanner) {
	defer close(p.exited)
	for lines.Scan() {
		var entry struct {
			Msg, Address string
			Status       int
		}
		if json.Unmarshal(lines.Bytes(), &entry) != nil || entry.Status == http.StatusInternalServerError {
			p.t.Log(lines.Text())
		}
		if entry.Address != "" {
			p.addresses.Store(entry.Msg, entry.Address)
		}
	}
	_ = p.command.Wait() // The tests read the result from ProcessState.
}

// waitForURL returns the base URL of the listener that the log entry with message reports.
func (p *process) waitForURL(message string) string {
	p.t.Helper()
	var address any
	require.Eventually(p.t, func() (found bool) {
		address, found = p.addresses.Load(message)
		return found
	}, waitTimeout, pollInterval, "the server logs %q", message)
	return fmt.Sprint("http://", address)
}

func (p *process) waitForAPI() string {
	p.t.Helper()
	return p.waitForURL("listening")
}

func (p *process) waitForExitCode(timeout time.Duration) int {
	p.t.Helper()
	select {
	case <-p.exited:
	case <-time.After(timeout):
		require.Fail(p.t, "the server is still running", "timeout %s", timeout)
	}
	return p.command.ProcessState.ExitCode()
}

func (p *process) kill() {
	_ = p.command.Process.Kill() // Fails only when the process has exited.
	<-p.exited
}
