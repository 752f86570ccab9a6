// Package serverprocess runs the production binary on a loopback port, for fault tests and benchmarks.
package serverprocess

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"syscall"
	"time"
)

// AdminToken is the ADMIN_TOKEN of every process.
const AdminToken = "process-admin-token-of-32-characters"

const startTimeout = time.Minute

// Build compiles cmd/aplomb into outputDirectory and returns the binary's path.
func Build(outputDirectory string) (string, error) {
	binaryPath := filepath.Join(outputDirectory, "aplomb")
	if output, err := exec.Command("go", "build", "-o", binaryPath, "aplomb/server/cmd/aplomb").CombinedOutput(); err != nil {
		return "", fmt.Errorf("build cmd/aplomb: %w\n%s", err, output)
	}
	return binaryPath, nil
}

// Options configures a process.
type Options struct {
	BinaryPath    string
	DataDirectory string
	SMTPURL       string
	// LogPath receives standard output and standard error. Start truncates it.
	LogPath string
	// Environment holds further KEY=value settings.
	Environment []string
}

// Process is a running `aplomb serve`.
type Process struct {
	URL     string
	command *exec.Cmd
}

// Start returns once the server is listening.
func Start(options Options) (*Process, error) {
	logFile, err := os.Create(options.LogPath)
	if err != nil {
		return nil, err
	}
	command := exec.Command(options.BinaryPath, "serve")
	command.Stdout, command.Stderr = logFile, logFile
	command.Env = append([]string{
		"HTTP_ADDRESS=127.0.0.1:0", "PUBLIC_URL=https://api.example.com", "DATA_DIRECTORY=" + options.DataDirectory,
		"JWT_SECRET=process-jwt-secret-of-32-characters", "ADMIN_TOKEN=" + AdminToken,
		"SMTP_URL=" + options.SMTPURL, "MAIL_FROM=no-reply@example.com",
	}, options.Environment...)
	if err := errors.Join(command.Start(), logFile.Close()); err != nil {
		return nil, err
	}
	process := &Process{command: command}
	address, err := waitForAddress(options.LogPath)
	if err != nil {
		process.Kill()
		return nil, err
	}
	process.URL = "http://" + address
	return process, nil
}

// GetPID returns the process id.
func (p *Process) GetPID() int {
	return p.command.Process.Pid
}

// Stop sends SIGTERM, and returns an error unless the process then exits with status 0.
func (p *Process) Stop() error {
	return errors.Join(p.command.Process.Signal(syscall.SIGTERM), p.command.Wait())
}

// Kill sends SIGKILL and waits for the exit. It does nothing if the process has exited.
func (p *Process) Kill() {
	_ = p.command.Process.Kill()
	_ = p.command.Wait()
}

func waitForAddress(logPath string) (string, error) {
	for deadline := time.Now().Add(startTimeout); ; time.Sleep(5 * time.Millisecond) {
		logs, err := os.ReadFile(logPath)
		if err != nil {
			return "", err
		}
		for line := range bytes.Lines(logs) {
			var record struct{ Address string }
			if json.Unmarshal(line, &record) == nil && record.Address != "" {
				return record.Address, nil
			}
		}
		if time.Now().After(deadline) {
			return "", fmt.Errorf("the server is not listening after %s:\n%s", startTimeout, logs)
		}
	}
}
