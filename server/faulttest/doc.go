// Package faulttest runs the production binary on loopback while processes, the database and SMTP fail.
// The tests that take longer or need PostgreSQL's server programs have the build tag slowfaults.
package faulttest
