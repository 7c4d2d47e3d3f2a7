"""Trains the request model from scratch and exports it for llama.cpp."""
