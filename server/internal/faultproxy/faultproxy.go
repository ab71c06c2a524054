// Package faultproxy is a loopback TCP proxy with which tests make a dependency fail and recover.
package faultproxy

import (
	"context"
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

type mode int

const (
	modeForward mode = iota
	modeRefuse
	modeBlackHole
)

var defaultPorts = map[string]string{"postgres": "5432", "postgresql": "5432", "redis": "6379"}

// Proxy forwards TCP connections to one target.
type Proxy struct {
	// URL is the target URL with the proxy's address as its host.
	URL string

	targetAddress string
	mutex         sync.Mutex
	mode          mode
	clients       map[*net.TCPConn]struct{}
}

// Start starts a proxy to the host of targetURL and stops it when the test ends.
func Start(tb testing.TB, targetURL string) *Proxy {
	tb.Helper()
	parsed, err := url.Parse(targetURL)
	require.NoError(tb, err)
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	require.NoError(tb, err)

	proxy := &Proxy{targetAddress: parsed.Host, clients: map[*net.TCPConn]struct{}{}}
	if parsed.Port() == "" {
		proxy.targetAddress = net.JoinHostPort(parsed.Hostname(), defaultPorts[parsed.Scheme])
	}
	parsed.Host = listener.Addr().String()
	proxy.URL = parsed.String()

	go proxy.acceptConnections(listener)
	tb.Cleanup(func() {
		require.NoError(tb, listener.Close())
		proxy.Refuse()
	})
	return proxy
}

// Refuse resets open and new connections, like a stopped process. The port stays bound, so no other test can take it.
func (p *Proxy) Refuse() { p.setMode(modeRefuse) }

// BlackHole keeps open and new connections open and discards their bytes, like a network partition.
func (p *Proxy) BlackHole() { p.setMode(modeBlackHole) }

// Restore forwards new connections again. It resets open ones, which may have lost bytes.
func (p *Proxy) Restore() { p.setMode(modeForward) }

func (p *Proxy) setMode(next mode) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.mode = next
	if next != modeBlackHole {
		for client := range p.clients {
			resetConnection(client)
		}
		clear(p.clients)
	}
}

func (p *Proxy) isForwarding() bool {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.mode == modeForward
}

func (p *Proxy) acceptConnections(listener *net.TCPListener) {
	for {
		client, err := listener.AcceptTCP()
		if err != nil {
			return
		}
		p.mutex.Lock()
		if p.mode == modeRefuse {
			resetConnection(client)
		} else {
			p.clients[client] = struct{}{}
			go p.forwardConnection(client)
		}
		p.mutex.Unlock()
	}
}

func (p *Proxy) forwardConnection(client *net.TCPConn) {
	target, err := new(net.Dialer).DialContext(context.Background(), "tcp", p.targetAddress)
	if err != nil {
		resetConnection(client)
		return
	}
	go p.copyAndClose(target, client)
	p.copyAndClose(client, target)
}

func (p *Proxy) copyAndClose(destination, source net.Conn) {
	_, _ = io.Copy(gatedWriter{destination: destination, isOpen: p.isForwarding}, source)
	_ = destination.Close()
}

// gatedWriter discards writes while isOpen returns false.
type gatedWriter struct {
	destination io.Writer
	isOpen      func() bool
}

func (w gatedWriter) Write(data []byte) (int, error) {
	if !w.isOpen() {
		return len(data), nil
	}
	return w.destination.Write(data)
}

func resetConnection(conn *net.TCPConn) {
	_ = conn.SetLinger(0)
	_ = conn.Close()
}
